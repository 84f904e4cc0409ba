<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Android 15 wraps by ink, React Native measures by advances: a label can lose a word. -->
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
        <item name="android:windowBackground">@drawable/backdrop</item>
        <item name="android:windowLightStatusBar">@bool/is_backdrop_light</item>
    </style>

    <!-- Android 12 and later draw their own launch screen: the icon on one colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/backdrop_top</item>
    </style>

</resources>
