<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">Algumas notificações não chegaram</string>
    <string name="missed_body">Abra a aplicação para ver o que está pendente.</string>
    <string name="audio_player_service_description">Reproduz um passeio com o telemóvel bloqueado.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">Passeios</string>
</resources>
