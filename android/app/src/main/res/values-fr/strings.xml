<!-- Model-translated. -->
<resources>
    <string name="widget_title">Dernier son</string>
    <string name="widget_empty">Rien pour l’instant</string>
    <string name="widget_description">Affiche le dernier son reconnu par Tonefall.</string>
</resources>
