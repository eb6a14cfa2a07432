<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">Einige Benachrichtigungen kamen nicht an</string>
    <string name="missed_body">Öffne die App, um zu sehen, was es Neues gibt.</string>
    <string name="audio_player_service_description">Spielt einen Rundgang ab, während das Telefon gesperrt ist.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">Rundgänge</string>
</resources>
