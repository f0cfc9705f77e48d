<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Opens Quick Add with the spoken sentence, or empty when Assistant extracts none. -->
  <capability android:name="actions.intent.CREATE_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="iou://quick-add{?text}" />
      <parameter android:name="thing.name" android:key="text" />
    </intent>
  </capability>
</shortcuts>
