<resources>
    <string name="app_name">Offerbound</string>
</resources>
