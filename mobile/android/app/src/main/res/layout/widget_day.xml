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
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:padding="8dp">
        <LinearLayout
            android:id="@+id/widget_events"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical" />
        <TextView
            android:id="@+id/widget_no_events"
            style="@style/WidgetText.Empty"
            android:text="@string/widget_no_events" />
        <!-- RemoteViews does not allow a plain View. -->
        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="1dp"
            android:layout_marginStart="10dp"
            android:layout_marginTop="6dp"
            android:layout_marginEnd="10dp"
            android:layout_marginBottom="8dp"
            android:background="@color/divider" />
        <TextView
            style="@style/WidgetText"
            android:drawableStart="@drawable/ic_tasks"
            android:drawablePadding="8dp"
            android:gravity="center_vertical"
            android:paddingStart="10dp"
            android:paddingBottom="2dp"
            android:text="@string/widget_tasks"
            android:textStyle="bold" />
        <LinearLayout
            android:id="@+id/widget_tasks"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical" />
        <TextView
            android:id="@+id/widget_no_tasks"
            style="@style/WidgetText.Empty"
            android:text="@string/widget_no_tasks" />
    </LinearLayout>
</LinearLayout>
