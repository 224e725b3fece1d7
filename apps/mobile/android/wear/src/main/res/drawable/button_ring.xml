<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#66FFFFFF">
  <item>
    <shape android:shape="oval">
      <solid android:color="@android:color/black" />
      <stroke android:width="4dp" android:color="@android:color/white" />
    </shape>
  </item>
</ripple>
