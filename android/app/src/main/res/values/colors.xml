<resources>
  <color name="launch_background">#002682</color>
</resources>
