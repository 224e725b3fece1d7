<shape xmlns:android="http://schemas.android.com/apk/res/android" android:shape="oval">
  <size android:width="58dp" android:height="58dp" />
  <solid android:color="@color/record" />
</shape>
