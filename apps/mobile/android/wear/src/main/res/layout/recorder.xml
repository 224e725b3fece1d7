<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@android:color/black"
  android:fillViewport="true"
  android:focusableInTouchMode="true">

  <!-- With the focus, the crown scrolls. -->
  <requestFocus />

  <!-- The padding keeps the first and last lines inside a round face. -->
  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="24dp"
    android:paddingTop="16dp"
    android:paddingBottom="24dp">

    <Chronometer
      android:id="@+id/timer"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:fontFamily="sans-serif-medium"
      android:fontFeatureSettings="tnum"
      android:textColor="@android:color/white"
      android:textSize="26sp" />

    <TextView
      android:id="@+id/notice"
      style="@style/StatusText"
      android:layout_marginTop="12dp"
      android:accessibilityLiveRegion="polite"
      android:paddingHorizontal="8dp"
      android:textColor="@color/notice"
      android:visibility="gone" />

    <ImageButton
      android:id="@+id/record_button"
      android:layout_width="72dp"
      android:layout_height="72dp"
      android:layout_marginVertical="5dp"
      android:background="@drawable/button_ring"
      android:contentDescription="@string/start_recording"
      android:scaleType="center"
      android:src="@drawable/record" />

    <TextView android:id="@+id/pending" style="@style/StatusText" />

    <TextView android:id="@+id/connection" style="@style/StatusText" />
  </LinearLayout>
</ScrollView>
