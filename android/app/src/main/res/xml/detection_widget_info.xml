<!-- The app pushes every update, so the update period is 0. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/detection_widget"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/detection_widget"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
