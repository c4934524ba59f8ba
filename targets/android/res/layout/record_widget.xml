<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/record_button"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:contentDescription="@string/launch_start"
  android:scaleType="fitCenter"
  android:src="@drawable/record_button" />
