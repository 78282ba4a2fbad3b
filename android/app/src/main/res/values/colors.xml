<resources>
  <color name="splashscreen_background">#FCFBF7</color>
  <color name="iconBackground">#FCFBF7</color>
  <color name="colorPrimary">#023c69</color>
</resources>