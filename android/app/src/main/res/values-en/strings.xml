<resources>
    <string name="app_name">Desyatka</string>
</resources>
