<!-- Model-translated. -->
<resources>
    <string name="widget_title">Letztes Geräusch</string>
    <string name="widget_empty">Noch nichts</string>
    <string name="widget_description">Zeigt das Geräusch, das Tonefall zuletzt erkannt hat.</string>
</resources>
