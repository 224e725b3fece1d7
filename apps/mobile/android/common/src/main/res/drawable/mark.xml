<!-- The same drawing as src/assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <path
    android:fillColor="#0F66B8"
    android:pathData="M8 50c0-6 9-9.5 23-9.5S56 43 56 49s-9 9-24 9S8 56 8 50Z" />
  <path
    android:fillColor="#3D8FDB"
    android:pathData="M16 31.5c-0.6-5 6-8.2 16-9.2s17 0.9 17.5 5.7S43 36 33 37s-16.4-0.7-17-5.5Z" />
  <path
    android:fillColor="#7DBDF2"
    android:pathData="M22 12c0.6-4.2 4.5-6.6 10-5.9s9.5 3.7 9 7.9-4.8 5.4-10.3 4.9S21.4 16.2 22 12Z" />
</vector>
