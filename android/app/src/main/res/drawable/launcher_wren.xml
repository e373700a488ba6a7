<?xml version="1.0" encoding="utf-8"?>
<!-- Made by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:pivotX="24" android:pivotY="24" android:scaleX="0.48" android:scaleY="0.48">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M9.58 27.13L4.27 8.61A2.2 2.2 0 0 1 5.7 5.91L7.88 5.2A2.2 2.2 0 0 1 10.64 6.58L13.11 13.77A5.5 5.5 0 0 0 23.48 13.86A8 8 0 0 1 38.47 13.73L44.85 15.09A0.42 0.42 0 0 1 44.9 15.9L39 18L39 23A15 15 0 0 1 28.11 37.43L28.93 41.3L30.9 41.3A0.9 0.9 0 0 1 30.9 43.1L28.2 43.1A0.9 0.9 0 0 1 27.32 42.39L26.35 37.82A15 15 0 0 1 21.59 37.8L22.33 41.3L24.3 41.3A0.9 0.9 0 0 1 24.3 43.1L21.6 43.1A0.9 0.9 0 0 1 20.72 42.39L19.65 37.36A15 15 0 0 1 9.58 27.13ZM33.2 13.45A1.45 1.45 0 1 0 33.2 16.35A1.45 1.45 0 1 0 33.2 13.45ZM16.32 26.36L20.41 22.54A1.15 1.15 0 0 1 21.98 24.22L18.79 27.2L21.98 30.18A1.15 1.15 0 0 1 20.41 31.86L16.32 28.04A1.15 1.15 0 0 1 16.32 26.36ZM32.08 28.04L27.99 31.86A1.15 1.15 0 0 1 26.42 30.18L29.61 27.2L26.42 24.22A1.15 1.15 0 0 1 27.99 22.54L32.08 26.36A1.15 1.15 0 0 1 32.08 28.04Z" />
    </group>
</vector>
