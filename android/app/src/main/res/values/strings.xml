<resources>
    <string name="app_name" translatable="false">Tonefall</string>
    <string name="widget_title">Last sound</string>
    <string name="widget_empty">Nothing yet</string>
    <string name="widget_description">Shows the last sound that Tonefall recognized.</string>
</resources>
