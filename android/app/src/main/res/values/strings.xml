<resources>
    <string name="app_name">Notes Quiz Learning</string>
</resources>
