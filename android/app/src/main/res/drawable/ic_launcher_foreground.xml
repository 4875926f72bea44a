<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M35 35v4M44.5 35v13M54 35v25M63.5 35v9M73 35v6"
        android:strokeColor="#ffd600"
        android:strokeLineCap="round"
        android:strokeWidth="6.4" />
    <path
        android:pathData="M35 48v0.01M44.5 57v3M54 69v1.5M63.5 53v4M73 50v0.01"
        android:strokeAlpha="0.82"
        android:strokeColor="#ffb800"
        android:strokeLineCap="round"
        android:strokeWidth="6.4" />
    <path
        android:pathData="M35 57v0.01M44.5 69v0.01M54 79.5v0.01M63.5 66v0.01"
        android:strokeAlpha="0.55"
        android:strokeColor="#ff9500"
        android:strokeLineCap="round"
        android:strokeWidth="6.4" />
</vector>
