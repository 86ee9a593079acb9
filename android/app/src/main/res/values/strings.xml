<resources>
    <string name="app_name">Truck Nav</string>
    <string name="widget_description">Hazards near your truck</string>
    <string name="widget_set_up">Set up truck profile</string>
</resources>
