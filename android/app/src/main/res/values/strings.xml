<resources>
    <string name="app_name">Doormark</string>
</resources>
