<resources>
  <string name="recording_channel">Audio recording</string>
  <string name="recording_title">Recording audio</string>
  <string name="recording_hint">Tap to go back to Sitecairn.</string>
</resources>
