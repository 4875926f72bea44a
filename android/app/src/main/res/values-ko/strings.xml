<!-- Model-translated. -->
<resources>
    <string name="widget_title">마지막 소리</string>
    <string name="widget_empty">아직 없음</string>
    <string name="widget_description">Tonefall이 마지막으로 인식한 소리를 표시합니다.</string>
</resources>
