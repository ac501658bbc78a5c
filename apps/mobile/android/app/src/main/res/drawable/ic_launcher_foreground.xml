<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="58"
  android:viewportHeight="58">
  <group android:translateX="17" android:translateY="17">
    <path
      android:pathData="M17 3a2 2 0 0 1 2 2v15a1 1 0 0 1 -1.496 0.868l-4.512 -2.578a2 2 0 0 0 -1.984 0l-4.512 2.578A1 1 0 0 1 5 20V5a2 2 0 0 1 2 -2zM9 10l2 2 4 -4"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
