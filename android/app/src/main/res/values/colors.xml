<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#FAF6EE</color>
    <color name="colorPrimary">#1B44A0</color>
    <color name="colorPrimaryDark">#1B44A0</color>
    <color name="colorAccent">#1B44A0</color>
</resources>
