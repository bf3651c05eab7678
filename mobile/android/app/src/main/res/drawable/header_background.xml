<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="315"
                android:startColor="@color/gradient_start"
                android:centerColor="@color/gradient_middle"
                android:endColor="@color/gradient_end" />
            <corners
                android:topLeftRadius="@dimen/card_radius"
                android:topRightRadius="@dimen/card_radius" />
        </shape>
    </item>
    <!-- Concentric circles. Their negative insets keep them from enlarging the header. -->
    <item
        android:width="80dp"
        android:height="80dp"
        android:gravity="top|right"
        android:top="-12dp"
        android:right="-10dp"
        android:bottom="-12dp">
        <shape android:shape="oval">
            <solid android:color="@color/gradient_circle" />
        </shape>
    </item>
    <item
        android:width="150dp"
        android:height="150dp"
        android:gravity="top|right"
        android:top="-47dp"
        android:right="-45dp"
        android:bottom="-47dp">
        <shape android:shape="oval">
            <solid android:color="@color/gradient_circle" />
        </shape>
    </item>
    <item
        android:width="220dp"
        android:height="220dp"
        android:gravity="top|right"
        android:top="-82dp"
        android:right="-80dp"
        android:bottom="-82dp">
        <shape android:shape="oval">
            <solid android:color="@color/gradient_circle" />
        </shape>
    </item>
</layer-list>
