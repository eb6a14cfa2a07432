<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">Certaines notifications n’ont pas été reçues</string>
    <string name="missed_body">Ouvrez l’application pour voir ce qui vous attend.</string>
    <string name="audio_player_service_description">Lit une balade lorsque le téléphone est verrouillé.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">Balades</string>
</resources>
