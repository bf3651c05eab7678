<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:paddingStart="16dp">
    <View
        android:id="@+id/row_divider"
        android:layout_width="match_parent"
        android:layout_height="1dp"
        android:layout_marginStart="64dp"
        android:background="@color/divider" />
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingTop="8dp"
        android:paddingEnd="16dp"
        android:paddingBottom="8dp">
        <LinearLayout
            android:id="@+id/row_tile"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:background="@drawable/tile_background"
            android:gravity="center"
            android:minWidth="52dp"
            android:minHeight="52dp"
            android:orientation="vertical"
            android:padding="4dp">
            <TextView
                android:id="@+id/row_weekday"
                style="@style/OverlayText.SemiBold"
                android:textColor="@color/tile_text"
                android:textSize="16sp"
                android:visibility="gone" />
            <TextView
                android:id="@+id/row_day_of_month"
                style="@style/OverlayText.Bold"
                android:textColor="@color/tile_text"
                android:textSize="20sp"
                android:visibility="gone" />
            <ImageView
                android:id="@+id/row_task_icon"
                android:layout_width="24dp"
                android:layout_height="24dp"
                android:importantForAccessibility="no"
                android:src="@drawable/ic_tasks"
                android:visibility="gone" />
        </LinearLayout>
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginStart="12dp"
            android:orientation="vertical">
            <TextView
                android:id="@+id/row_title"
                style="@style/OverlayText.SemiBold"
                android:maxLines="2" />
            <TextView
                android:id="@+id/row_detail"
                style="@style/OverlayText"
                android:layout_marginTop="2dp"
                android:maxLines="2"
                android:textColor="@color/text_secondary" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
