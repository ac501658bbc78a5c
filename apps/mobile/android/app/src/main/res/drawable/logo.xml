<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="40"
  android:viewportHeight="40">
  <path
    android:fillColor="@color/icon_background"
    android:pathData="M12 0h16a12 12 0 0 1 12 12v16a12 12 0 0 1 -12 12h-16a12 12 0 0 1 -12 -12v-16a12 12 0 0 1 12 -12z" />
  <group android:translateX="8" android:translateY="8">
    <path
      android:pathData="M17 3a2 2 0 0 1 2 2v15a1 1 0 0 1 -1.496 0.868l-4.512 -2.578a2 2 0 0 0 -1.984 0l-4.512 2.578A1 1 0 0 1 5 20V5a2 2 0 0 1 2 -2zM9 10l2 2 4 -4"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
