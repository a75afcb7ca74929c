<resources>
    <color name="app_background">#F4F5F7</color>
    <color name="app_surface">#FFFFFF</color>
    <color name="app_primary">#4F46E5</color>
    <color name="app_primary_container">#EEF2FF</color>
    <color name="icon_background">#4F46E5</color>
</resources>
