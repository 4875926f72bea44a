<!-- Model-translated. -->
<resources>
    <string name="widget_title">最近的声音</string>
    <string name="widget_empty">暂无内容</string>
    <string name="widget_description">显示 Tonefall 最近识别到的声音。</string>
</resources>
