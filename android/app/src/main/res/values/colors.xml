<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<resources>
  <color name="brand">#0066cc</color>
  <color name="bootsplash_background">#0066cc</color>
</resources>
