<resources>
    <color name="app_background">#0C111D</color>
    <color name="app_surface">#161B26</color>
    <color name="app_primary">#A5B4FC</color>
    <color name="app_primary_container">#252757</color>
</resources>
