<resources>
  <color name="sitecairn_page">#F7FBFF</color>
  <color name="sitecairn_primary">#0F66B8</color>
</resources>
