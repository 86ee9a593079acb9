<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp" android:height="20dp" android:viewportWidth="40" android:viewportHeight="40">
    <path android:fillColor="#d61f26" android:pathData="M13.4 4h13.2L36 13.4v13.2L26.6 36H13.4L4 26.6V13.4z" />
    <path android:fillColor="#ffffff" android:pathData="M10 17h20v6H10z" />
</vector>
