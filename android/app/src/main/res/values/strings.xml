<resources>
    <string name="app_name">Tagwren</string>
</resources>
