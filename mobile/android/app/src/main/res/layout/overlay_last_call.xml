<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginStart="16dp"
    android:layout_marginTop="8dp"
    android:layout_marginEnd="16dp"
    android:layout_marginBottom="8dp"
    android:background="@drawable/panel_background"
    android:orientation="vertical"
    android:padding="14dp">
    <TextView
        android:id="@+id/last_call_heading"
        style="@style/OverlayText.Bold"
        android:textColor="@color/primary_text" />
    <TextView
        android:id="@+id/last_call_summary"
        style="@style/OverlayText"
        android:layout_marginTop="4dp"
        android:lineSpacingExtra="2sp"
        android:maxLines="3" />
</LinearLayout>
