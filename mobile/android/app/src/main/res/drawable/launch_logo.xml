<?xml version="1.0" encoding="utf-8"?>
<!-- The system masks this to a circle of two thirds of its width. -->
<vector
    xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <path android:pathData="M86,60h44a26,26 0 0 1 26,26v44a26,26 0 0 1 -26,26h-44a26,26 0 0 1 -26,-26v-44a26,26 0 0 1 26,-26z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="60"
                android:startY="60"
                android:endX="156"
                android:endY="156"
                android:startColor="#6D28D9"
                android:centerColor="#8D2EE1"
                android:endColor="#B81F8A" />
        </aapt:attr>
    </path>
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="60"
        android:translateY="59">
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
