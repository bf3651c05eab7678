<?xml version="1.0" encoding="utf-8"?>
<vector
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="19.4"
        android:translateY="18.7">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M44,30a24,24 0 0 1 0,48H24a4,4 0 0 1 -4,-4V54a24,24 0 0 1 24,-24zM31.38,57.12l7.5,7.5a3,3 0 0 0 4.31,-0.07l14,-15a3,3 0 0 0 -4.38,-4.1L40.93,58.18l-5.31,-5.3a3,3 0 0 0 -4.24,4.24z" />
        <path
            android:pathData="M53.9,21.5A34,34 0 0 1 76.5,44.1"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5.5"
            android:strokeLineCap="round" />
    </group>
</vector>
