<resources>
    <color name="background">#303030</color>
    <color name="surface">#1a1a1a</color>
    <color name="accent">#ffd600</color>
    <color name="text">#ffffff</color>
    <color name="muted_text">#cec6b4</color>
</resources>
