<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <!-- Opens a bound shortcut by name. The intent is the fallback when no name matches. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="evenway://find" />
    </intent>
  </capability>

  <!-- Custom intents carry the spoken places, but Assistant offers them only in en-US. -->
  <capability
    android:name="custom.actions.intent.FIND_MEETING_POINT"
    app:queryPatterns="@array/find_meeting_point_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="evenway://find?from={first}&amp;from={second}" />
      <parameter android:name="first" android:key="first" android:mimeType="https://schema.org/Text" />
      <parameter android:name="second" android:key="second" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <capability
    android:name="custom.actions.intent.MEET_ON_MY_WAY"
    app:queryPatterns="@array/meet_on_my_way_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="evenway://en-route{?meet,to}" />
      <parameter android:name="meet" android:key="meet" android:mimeType="https://schema.org/Text" />
      <parameter android:name="to" android:key="to" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <shortcut
    android:shortcutId="find_meeting_point"
    android:icon="@drawable/shortcut_find"
    android:shortcutShortLabel="@string/shortcut_find_short"
    android:shortcutLongLabel="@string/shortcut_find_long">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="evenway://find"
      android:targetPackage="${applicationId}"
      android:targetClass="${applicationId}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_find_long" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="meet_on_my_way"
    android:icon="@drawable/shortcut_en_route"
    android:shortcutShortLabel="@string/shortcut_en_route_short"
    android:shortcutLongLabel="@string/shortcut_en_route_long">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="evenway://en-route"
      android:targetPackage="${applicationId}"
      android:targetClass="${applicationId}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_en_route_long" />
    </capability-binding>
  </shortcut>
</shortcuts>
