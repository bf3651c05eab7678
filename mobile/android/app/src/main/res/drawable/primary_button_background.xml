<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#47FFFFFF">
    <item>
        <shape>
            <solid android:color="@color/primary" />
            <corners android:radius="16dp" />
        </shape>
    </item>
</ripple>
