<resources>
  <string name="app_name">Tuckaway</string>
</resources>
