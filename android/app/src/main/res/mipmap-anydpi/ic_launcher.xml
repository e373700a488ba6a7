<?xml version="1.0" encoding="utf-8"?>
<!-- Made by `npm run icons`. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/tile" />
    <foreground android:drawable="@drawable/launcher_wren" />
    <monochrome android:drawable="@drawable/launcher_wren" />
</adaptive-icon>
