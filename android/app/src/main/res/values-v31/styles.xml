<resources>

    <!-- The system splash screen accepts one background colour. launch_screen follows it. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/gradient_center</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    </style>

</resources>
