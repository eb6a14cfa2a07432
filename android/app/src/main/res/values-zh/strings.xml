<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="missed_title">部分通知未能送达</string>
    <string name="missed_body">请打开应用查看新消息。</string>
    <string name="audio_player_service_description">在手机锁屏时播放漫步路线的讲解。</string>
    <string name="capacitor_background_geolocation_notification_channel_name">漫步路线</string>
</resources>
