<resources>

    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:datePickerStyle">@style/DarkDatePicker</item>
        <item name="android:timePickerStyle">@style/DarkTimePicker</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
