<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="horizontal"
    android:paddingStart="10dp"
    android:paddingTop="5dp"
    android:paddingEnd="10dp"
    android:paddingBottom="5dp">
    <TextView
        android:id="@+id/widget_label_default"
        style="@style/WidgetText.Label"
        android:textColor="@color/text" />
    <TextView
        android:id="@+id/widget_label_primary"
        style="@style/WidgetText.Label"
        android:textColor="@color/primary_text" />
    <TextView
        android:id="@+id/widget_label_secondary"
        style="@style/WidgetText.Label"
        android:textColor="@color/text_secondary" />
    <TextView
        android:id="@+id/widget_label_error"
        style="@style/WidgetText.Label"
        android:textColor="@color/error" />
    <TextView
        android:id="@+id/widget_row_title"
        style="@style/WidgetText"
        android:layout_width="0dp"
        android:layout_weight="1" />
</LinearLayout>
