<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="40" android:viewportHeight="40">
    <path android:fillColor="#00bfff" android:pathData="M6 33V8h28v25h-3.5V12h-21v21z" />
    <path android:fillColor="#ffffff" android:pathData="M14 15.5h12V29H14zM14.5 30h3v3h-3zM22.5 30h3v3h-3z" />
</vector>
