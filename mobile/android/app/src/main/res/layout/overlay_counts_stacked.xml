<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces overlay_counts for large text, at which a label no longer fits half the width. -->
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:paddingStart="16dp"
    android:paddingEnd="16dp">
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="4dp"
        android:layout_marginBottom="4dp"
        android:background="@drawable/panel_background"
        android:orientation="horizontal"
        android:padding="12dp">
        <TextView android:id="@+id/event_count" style="@style/OverlayText.Bold" />
        <TextView
            android:id="@+id/event_count_label"
            style="@style/OverlayText.SemiBold"
            android:layout_marginStart="8dp" />
    </LinearLayout>
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="4dp"
        android:layout_marginBottom="4dp"
        android:background="@drawable/panel_background"
        android:orientation="horizontal"
        android:padding="12dp">
        <TextView android:id="@+id/task_count" style="@style/OverlayText.Bold" />
        <TextView
            android:id="@+id/task_count_label"
            style="@style/OverlayText.SemiBold"
            android:layout_marginStart="8dp" />
    </LinearLayout>
</LinearLayout>
