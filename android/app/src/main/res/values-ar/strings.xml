<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">لم تصل بعض الإشعارات</string>
    <string name="missed_body">افتح التطبيق للاطلاع على الجديد.</string>
    <string name="audio_player_service_description">تشغيل الجولة أثناء قفل الهاتف.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">الجولات</string>
</resources>
