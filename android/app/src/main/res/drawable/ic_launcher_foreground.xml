<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <!-- The margin keeps the sprout inside the 66 dp circle that every launcher mask shows. -->
    <group
        android:translateX="15"
        android:translateY="15">
        <path
            android:pathData="M14,9.536 V7 a4,4 0 0 1 4,-4 h1.5 a0.5,0.5 0 0 1 0.5,0.5 V5 a4,4 0 0 1 -4,4 a4,4 0 0 0 -4,4 c0,2 1,3 1,5 a5,5 0 0 1 -1,3 M4,9 a5,5 0 0 1 8,4 a5,5 0 0 1 -8,-4 M5,21 h14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
