<resources>
    <string name="app_name">Handback</string>
</resources>
