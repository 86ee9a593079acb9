<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/navy" />
    <foreground>
        <inset android:drawable="@drawable/ic_truck" android:inset="26%" />
    </foreground>
</adaptive-icon>
