<resources>
    <string name="app_name">Hullkeep</string>
</resources>
