import { isPlatform } from '@ionic/react';

/** So that saving the app does not compete with drawing its first screen. */
const WAIT_MS = 1500;

/** The phone apps carry their own files. A browser offers no service worker over plain HTTP or in some private windows. */
export function registerServiceWorker(): void {
  if (import.meta.env.DEV || isPlatform('hybrid') || !('serviceWorker' in navigator)) return;
  setTimeout(() => navigator.serviceWorker.register('/sw.js').catch(() => undefined), WAIT_MS);
}
