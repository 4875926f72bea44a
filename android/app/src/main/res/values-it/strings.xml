<!-- Model-translated. -->
<resources>
    <string name="widget_title">Ultimo suono</string>
    <string name="widget_empty">Ancora niente</string>
    <string name="widget_description">Mostra l’ultimo suono riconosciuto da Tonefall.</string>
</resources>
