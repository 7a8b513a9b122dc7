<resources>
    <string name="app_name">Voltspan</string>
</resources>
