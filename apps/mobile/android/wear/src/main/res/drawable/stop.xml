<shape xmlns:android="http://schemas.android.com/apk/res/android" android:shape="rectangle">
  <corners android:radius="7dp" />
  <size android:width="30dp" android:height="30dp" />
  <solid android:color="@color/record" />
</shape>
