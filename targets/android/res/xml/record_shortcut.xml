<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/record_button"
    android:shortcutId="record"
    android:shortcutLongLabel="@string/launch_start"
    android:shortcutShortLabel="@string/launch_record">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.voicediary.companions.RecordActivity"
      android:targetPackage="app.voicediary" />
  </shortcut>
</shortcuts>
