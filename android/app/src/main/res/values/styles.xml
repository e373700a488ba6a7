<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- For Android 10 and 11. Later ones show the icon on the window's background. -->
        <item name="android:windowSplashscreenContent">@drawable/launch_screen</item>
        <!-- The system must not darken a light theme or the user's page. -->
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
