<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp" android:height="20dp" android:viewportWidth="40" android:viewportHeight="40">
    <path android:fillColor="#ffb000" android:pathData="M20 4L37 34H3z" />
    <path android:fillColor="#1a1300" android:pathData="M18 14h4v10h-4zM18 27h4v4h-4z" />
</vector>
