<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name" translatable="false">Travel Assistant</string>
    <string name="title_activity_main" translatable="false">Travel Assistant</string>
    <string name="package_name" translatable="false">org.example.travelassistant</string>
    <string name="custom_url_scheme" translatable="false">org.example.travelassistant</string>
    <string name="link_host" translatable="false">travel.example.org</string>
    <string name="missed_title">Some notifications were missed</string>
    <string name="missed_body">Open the app to see what is waiting.</string>
    <string name="audio_player_service_description">Plays a walkabout while the phone is locked.</string>
    <string name="capacitor_background_geolocation_notification_channel_name">Walkabouts</string>
    <string name="capacitor_background_geolocation_notification_icon" translatable="false">mipmap/ic_notification</string>
</resources>
