<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorPrimary">@color/sitecairn_primary</item>
    <item name="colorAccent">@color/sitecairn_primary</item>
    <item name="android:windowBackground">@color/sitecairn_page</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:windowLightStatusBar">true</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
