<!-- For Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape android:shape="oval">
      <size android:width="48dp" android:height="48dp" />
      <solid android:color="@color/sitecairn_page" />
    </shape>
  </item>
  <item android:drawable="@drawable/mark" android:left="8dp" android:top="8dp" android:right="8dp" android:bottom="8dp" />
</layer-list>
