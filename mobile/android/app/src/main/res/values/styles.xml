<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- A layout cannot use fonts in the assets, so res/font repeats three of mobile/assets/fonts. -->
    <style name="OverlayText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:fontFamily">@font/figtree_regular</item>
        <item name="android:textSize">18sp</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:ellipsize">end</item>
    </style>
    <style name="OverlayText.SemiBold">
        <item name="android:fontFamily">@font/figtree_semibold</item>
    </style>
    <style name="OverlayText.Bold">
        <item name="android:fontFamily">@font/figtree_bold</item>
    </style>
    <style name="OverlayCountTile" parent="">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/panel_background</item>
        <item name="android:padding">14dp</item>
    </style>
    <!-- A launcher cannot load the app's fonts, so the widget uses the system's. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textSize">18sp</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:maxLines">1</item>
        <item name="android:ellipsize">end</item>
    </style>
    <style name="WidgetText.Label">
        <item name="android:minEms">5</item>
        <item name="android:layout_marginEnd">4dp</item>
        <item name="android:textStyle">bold</item>
        <item name="android:visibility">gone</item>
    </style>
    <style name="WidgetText.Empty">
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:paddingStart">10dp</item>
        <item name="android:paddingTop">5dp</item>
        <item name="android:paddingBottom">5dp</item>
    </style>
</resources>
