<resources>
    <string name="app_name">Floorturn</string>
</resources>
