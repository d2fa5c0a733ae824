<resources>
    <string name="app_name">Tumáš</string>
</resources>
