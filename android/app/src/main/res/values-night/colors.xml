<resources>
    <color name="header">#0B1C3D</color>
    <color name="personal">#7DB3FF</color>
    <color name="surface">#12151C</color>
</resources>
