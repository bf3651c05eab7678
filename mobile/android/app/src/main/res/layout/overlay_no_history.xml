<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:padding="16dp">
    <ImageView
        android:id="@+id/no_history_icon"
        android:layout_width="64dp"
        android:layout_height="64dp"
        android:background="@drawable/circle_background"
        android:importantForAccessibility="no"
        android:padding="16dp"
        android:src="@drawable/ic_unknown_caller" />
    <TextView
        style="@style/OverlayText.Bold"
        android:layout_marginTop="12dp"
        android:gravity="center"
        android:text="@string/caller_no_history"
        android:textSize="20sp" />
</LinearLayout>
