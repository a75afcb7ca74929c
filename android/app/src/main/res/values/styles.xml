<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- The date, time and list picker dialogs inherit the accent and the floating background. -->
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/app_primary</item>
        <item name="colorBackgroundFloating">@color/app_surface</item>
        <item name="android:colorBackgroundFloating">@color/app_surface</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/app_background</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <!-- From Android 12, the system draws the launcher icon instead of windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    </style>

    <!-- The light pickers fill their header with the accent; the dark ones default to grey. -->
    <style name="DarkDatePicker" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@color/app_primary_container</item>
    </style>

    <style name="DarkTimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@color/app_primary_container</item>
        <item name="android:numbersBackgroundColor">@color/app_primary_container</item>
    </style>
</resources>
