<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">Alcune notifiche non sono arrivate</string>
    <string name="missed_body">Apri l’app per vedere le novità.</string>
    <string name="audio_player_service_description">Riproduce una passeggiata con il telefono bloccato.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">Passeggiate</string>
</resources>
