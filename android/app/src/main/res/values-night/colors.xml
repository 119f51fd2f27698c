<resources>
  <color name="splashscreen_background">#0E2A2E</color>
</resources>