<!-- src/native/notificationDevice.ts refers to this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M14,9.536 V7 a4,4 0 0 1 4,-4 h1.5 a0.5,0.5 0 0 1 0.5,0.5 V5 a4,4 0 0 1 -4,4 a4,4 0 0 0 -4,4 c0,2 1,3 1,5 a5,5 0 0 1 -1,3 M4,9 a5,5 0 0 1 8,4 a5,5 0 0 1 -8,-4 M5,21 h14"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
