<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/card_background"
    android:clipToOutline="true"
    android:orientation="vertical">
    <include layout="@layout/widget_header" />
    <TextView
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:gravity="center"
        android:maxLines="3"
        android:padding="18dp"
        android:text="@string/widget_empty"
        android:textColor="@color/text_secondary" />
</LinearLayout>
