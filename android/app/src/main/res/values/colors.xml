<resources>
    <color name="app_background">#121212</color>
    <color name="app_accent">#25C088</color>
</resources>
