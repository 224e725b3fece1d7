<resources>
  <string name="app_name" translatable="false">Sitecairn</string>
</resources>
