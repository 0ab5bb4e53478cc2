<resources>
    <string name="app_name">कुशल</string>
</resources>
