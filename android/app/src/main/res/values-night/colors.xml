<?xml version="1.0" encoding="utf-8"?>
<!-- Made by `npm run icons`. -->
<resources>
    <color name="page">#0b0d12</color>
    <color name="brand">#8b6cff</color>
</resources>
