<resources>
  <string name="app_name" translatable="false">Sitecairn</string>
  <string name="start_recording">Start recording</string>
  <string name="stop_recording">Stop recording</string>
  <string name="phone_connected">Phone connected</string>
  <string name="phone_not_connected">Phone not connected</string>
  <string name="nothing_pending">Nothing pending</string>
  <plurals name="recordings_pending">
    <item quantity="one">%d recording pending</item>
    <item quantity="other">%d recordings pending</item>
  </plurals>

  <string name="notice_microphone_denied">Allow the microphone in Settings to record.</string>
  <string name="notice_could_not_start">Could not record. End any call and check free space.</string>
  <string name="notice_call">Stopped by a call. The audio so far is saved.</string>
  <string name="notice_disk_full">The watch is full. The audio so far is saved.</string>
  <string name="notice_system">Interrupted. The audio so far is saved.</string>
  <string name="notice_recovered">A recording was cut short. The audio so far is saved.</string>
  <string name="notice_unfinished">Not ready to send. Free some space, then restart the watch.</string>
  <string name="notice_lost">The last recording ended before any audio was saved.</string>
</resources>
