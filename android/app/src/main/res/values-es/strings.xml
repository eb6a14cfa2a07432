<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">Algunas notificaciones no han llegado</string>
    <string name="missed_body">Abre la app para ver qué tienes pendiente.</string>
    <string name="audio_player_service_description">Reproduce un paseo con el teléfono bloqueado.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">Paseos</string>
</resources>
