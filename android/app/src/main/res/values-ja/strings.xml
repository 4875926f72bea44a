<!-- Model-translated. -->
<resources>
    <string name="widget_title">最後の音</string>
    <string name="widget_empty">まだありません</string>
    <string name="widget_description">Tonefallが最後に認識した音を表示します。</string>
</resources>
