<?xml version="1.0" encoding="utf-8"?>
<!-- Made by `npm run icons`. -->
<resources>
    <color name="page">#f7f7fb</color>
    <color name="tile">#7357e8</color>
    <color name="brand">#6a4be0</color>
</resources>
