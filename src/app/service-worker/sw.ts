/// <reference lib="webworker" />
import { keepMapCode } from './map-code.ts';
import { showNotifications } from './notifications.ts';
import { keepShell } from './shell.ts';

declare const self: ServiceWorkerGlobalScope;

// A new version never pushes the old one out: it takes over once the app's last window has closed,
// so a page that is open keeps all of its own code.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

keepShell();
keepMapCode();
showNotifications();
