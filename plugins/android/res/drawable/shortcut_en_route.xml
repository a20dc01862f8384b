<?xml version="1.0" encoding="utf-8"?>
<vector
  xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#FBECF2" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <path
    android:pathData="M17,21a4,4 0,1 0,8 0a4,4 0,1 0,-8 0M11,21H17M25,21H36M32,17L36,21L32,25M21,25V30L17,34"
    android:strokeColor="#B42A5F"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2.5" />
</vector>
