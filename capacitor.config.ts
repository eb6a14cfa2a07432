import type { CapacitorConfig } from '@capacitor/cli';

export default {
  appId: 'org.example.travelassistant',
  appName: 'Travel Assistant',
  webDir: 'dist/phone',
  // The bridge would otherwise write every call, with its tokens and positions, to a debug build's log.
  loggingBehavior: 'none',
  // Without it, positions stop reaching the page after five minutes in the background.
  android: { useLegacyBridge: true },
  plugins: {
    Keyboard: { autoBackdropColor: 'dom' },
    SystemBars: { initialViewportFitValueHint: 'cover' },
    // An open app shows the news itself.
    FirebaseMessaging: { presentationOptions: [] },
  },
  // Its folder's name collides with one of Firebase's own Swift packages.
  experimental: { ios: { spm: { packageOptions: { '@capacitor-firebase/messaging': { symlink: true } } } } },
} satisfies CapacitorConfig;
