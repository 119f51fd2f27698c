<resources>
  <color name="splashscreen_background">#0A3A40</color>
  <color name="iconBackground">#0A3A40</color>
  <color name="colorPrimary">#08767A</color>
</resources>