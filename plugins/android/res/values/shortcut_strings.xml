<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_find_short">Find a spot</string>
  <string name="shortcut_find_long">Find meeting point</string>
  <string name="shortcut_en_route_short">On my way</string>
  <string name="shortcut_en_route_long">Meet on my way</string>

  <string-array name="find_meeting_point_queries">
    <item>find (a)? meeting point for $first and $second</item>
    <item>find (a)? meeting point between $first and $second</item>
  </string-array>
  <string-array name="meet_on_my_way_queries">
    <item>meet $meet on my way to $to</item>
    <item>meet someone from $meet on my way to $to</item>
  </string-array>
</resources>
