<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginStart="16dp"
    android:layout_marginTop="8dp"
    android:layout_marginEnd="16dp"
    android:layout_marginBottom="8dp"
    android:baselineAligned="false"
    android:orientation="horizontal">
    <FrameLayout style="@style/OverlayCountTile">
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">
            <TextView
                android:id="@+id/event_count"
                style="@style/OverlayText.Bold"
                android:textSize="32sp" />
            <TextView android:id="@+id/event_count_label" style="@style/OverlayText.SemiBold" />
        </LinearLayout>
        <ImageView
            android:layout_width="26dp"
            android:layout_height="26dp"
            android:layout_gravity="top|end"
            android:layout_marginTop="6dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_calendar" />
    </FrameLayout>
    <FrameLayout
        style="@style/OverlayCountTile"
        android:layout_marginStart="12dp">
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">
            <TextView
                android:id="@+id/task_count"
                style="@style/OverlayText.Bold"
                android:textSize="32sp" />
            <TextView android:id="@+id/task_count_label" style="@style/OverlayText.SemiBold" />
        </LinearLayout>
        <ImageView
            android:layout_width="26dp"
            android:layout_height="26dp"
            android:layout_gravity="top|end"
            android:layout_marginTop="6dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_tasks" />
    </FrameLayout>
</LinearLayout>
