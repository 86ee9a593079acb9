<resources>
    <color name="ground">#12122a</color>
</resources>
