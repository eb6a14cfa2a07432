<?xml version="1.0" encoding="utf-8"?>
<!-- Chats stay on this phone, and the stored tokens could not be decrypted on another. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
