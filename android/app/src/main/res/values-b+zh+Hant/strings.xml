<!-- Model-translated. -->
<resources>
    <string name="widget_title">最近的聲音</string>
    <string name="widget_empty">尚無內容</string>
    <string name="widget_description">顯示 Tonefall 最近辨識到的聲音。</string>
</resources>
