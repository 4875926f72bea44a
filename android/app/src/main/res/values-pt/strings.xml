<!-- Model-translated. -->
<resources>
    <string name="widget_title">Último som</string>
    <string name="widget_empty">Nada ainda</string>
    <string name="widget_description">Mostra o último som que o Tonefall reconheceu.</string>
</resources>
