<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="24dp" />
    <gradient
        android:angle="270"
        android:endColor="@color/surface"
        android:startColor="@color/background" />
</shape>
