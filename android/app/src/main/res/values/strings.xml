<resources>
    <string name="app_name">Shineproof</string>
</resources>
