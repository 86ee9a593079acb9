<resources>
    <color name="navy">#16213e</color>
    <color name="ground">#eef2f7</color>
</resources>
