import type { CapacitorConfig } from '@capacitor/cli';

export default {
  appId: 'org.example.travelassistant',
  appName: 'Travel Assistant',
  webDir: 'dist/phone',
  // The bridge would otherwise write every call, with its tokens and positions, to a debug build's log.
  loggingBehavior: 'none',
  android: {
    // Without it, positions stop reaching the page after five minutes in the background.
    useLegacyBridge: true,
    // The first with `Promise.withResolvers`, which the map's SDK needs.
    minWebViewVersion: 119,
  },
  // Without this page, a WebView that is too old is only logged.
  server: { errorPath: 'cannot-start.html' },
  plugins: {
    Keyboard: { autoBackdropColor: 'dom' },
    SystemBars: { initialViewportFitValueHint: 'cover' },
    // An open app shows the news itself.
    FirebaseMessaging: { presentationOptions: [] },
  },
  // Its folder's name collides with one of Firebase's own Swift packages.
  experimental: { ios: { spm: { packageOptions: { '@capacitor-firebase/messaging': { symlink: true } } } } },
} satisfies CapacitorConfig;
