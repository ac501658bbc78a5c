<resources>
  <color name="background">#EEF1F5</color>
  <color name="primary">#1F6763</color>
  <color name="icon_background">#1F6763</color>
</resources>
