<resources>
  <color name="record">#EF4444</color>
  <color name="connected">#7DD3FC</color>
  <color name="disconnected">#B4BCC8</color>
  <color name="notice">#FCD34D</color>
</resources>
