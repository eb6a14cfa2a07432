<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#0F1626</color>
</resources>
