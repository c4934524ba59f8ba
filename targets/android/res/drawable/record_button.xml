<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportHeight="48"
  android:viewportWidth="48">
  <path android:fillColor="#4361EE" android:pathData="M24,0a24,24 0,1 1,0 48a24,24 0,1 1,0 -48z" />
  <path
    android:pathData="M24,14a3,3 0,0 0,-3 3v7a3,3 0,0 0,6 0v-7a3,3 0,0 0,-3 -3zM31,22v2a7,7 0,0 1,-14 0v-2M24,31v3"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>
