<resources>
    <string name="app_name">Ringwell</string>
</resources>
