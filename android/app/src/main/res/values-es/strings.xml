<!-- Model-translated. -->
<resources>
    <string name="widget_title">Último sonido</string>
    <string name="widget_empty">Nada todavía</string>
    <string name="widget_description">Muestra el último sonido que reconoció Tonefall.</string>
</resources>
