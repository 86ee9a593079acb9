<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp" android:height="20dp" android:viewportWidth="40" android:viewportHeight="40">
    <path android:fillColor="#12803c" android:pathData="M4 20a16 16 0 1 0 32 0a16 16 0 1 0 -32 0z" />
    <path android:fillColor="#ffffff" android:pathData="M11 21l3,-3 4,4 9,-9 3,3 -12,12z" />
</vector>
