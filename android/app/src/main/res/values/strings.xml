<resources>
    <string name="app_name">Kushal</string>
</resources>
