<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#ffffff"
    android:fillType="evenOdd"
    android:pathData="M12 1.5a8.25 8.25 0 0 0-8.25 8.25c0 4.9 5.1 10.2 7.4 12.35a1.25 1.25 0 0 0 1.7 0c2.3-2.15 7.4-7.45 7.4-12.35A8.25 8.25 0 0 0 12 1.5ZM9.5 6.9v5.7a.7.7 0 0 0 1.05.6l4.9-2.85a.7.7 0 0 0 0-1.2l-4.9-2.85a.7.7 0 0 0-1.05.6Z" />
</vector>
