<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/navy"
    android:gravity="center_vertical"
    android:orientation="vertical"
    android:padding="12dp">

    <TextView android:id="@+id/title" style="@style/WidgetNote" />
    <TextView android:id="@+id/message" style="@style/WidgetLine" android:text="@string/widget_set_up" />
    <TextView android:id="@+id/blocked" style="@style/WidgetLine" android:drawableStart="@drawable/ic_blocked" android:visibility="gone" />
    <TextView android:id="@+id/tight" style="@style/WidgetLine" android:drawableStart="@drawable/ic_tight" android:visibility="gone" />
    <TextView android:id="@+id/clear" style="@style/WidgetLine" android:drawableStart="@drawable/ic_clear" android:visibility="gone" />
    <TextView android:id="@+id/updated" style="@style/WidgetNote" />
</LinearLayout>
