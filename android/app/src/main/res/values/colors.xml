<resources>
    <color name="header">#0A2E6E</color>
    <color name="personal">#0B5FDB</color>
    <color name="surface">#FFFFFF</color>
    <color name="ic_launcher_background">#0A2E6E</color>
</resources>
