<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">届かなかった通知があります</string>
    <string name="missed_body">アプリを開いて新着情報を確認してください。</string>
    <string name="audio_player_service_description">画面ロック中もまち歩きの音声を再生します。</string>
    <string name="capacitor_background_geolocation_notification_channel_name">まち歩き</string>
</resources>
