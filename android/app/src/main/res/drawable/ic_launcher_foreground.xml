<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Centers the 72-unit mark inside the adaptive icon's 66 dp safe zone. -->
    <group android:scaleX="0.9" android:scaleY="0.9" android:translateX="21.6" android:translateY="21.6">
        <path
            android:pathData="M55.9,38 A20,20 0 1 1 50.14,21.86"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6.4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M57,15 v14 H43 z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1.6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M29.4,36 a6.6,6.6 0 1 0 13.2,0 a6.6,6.6 0 1 0 -13.2,0 z" />
    </group>
</vector>
