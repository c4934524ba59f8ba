<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/launch_start"
  android:initialLayout="@layout/record_widget"
  android:minHeight="48dp"
  android:minWidth="48dp"
  android:previewImage="@drawable/record_button"
  android:updatePeriodMillis="0"
  android:widgetCategory="home_screen" />
