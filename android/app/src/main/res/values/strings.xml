<resources>
    <string name="app_name">Truck Nav</string>
</resources>
