<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:background="@drawable/header_background"
    android:gravity="center_vertical"
    android:minHeight="60dp"
    android:orientation="horizontal"
    android:paddingStart="18dp"
    android:paddingEnd="18dp">
    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText"
        android:layout_width="0dp"
        android:layout_weight="1"
        android:text="@string/app_name"
        android:textColor="@color/on_gradient"
        android:textSize="20sp"
        android:textStyle="bold" />
    <ImageView
        android:layout_width="32dp"
        android:layout_height="32dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_notification" />
</LinearLayout>
