<resources>
  <color name="background">#0E1318</color>
  <color name="primary">#8CCFC8</color>
</resources>
