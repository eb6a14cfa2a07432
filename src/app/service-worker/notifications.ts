import type { Notification as Pushed } from '../../contract/notifications.ts';

declare const self: ServiceWorkerGlobalScope;

/** Always shown, even over an open app: Safari ends a subscription whose pushes show nothing. */
async function show({ title, body, path, tag = path, urgent = false }: Pushed): Promise<void> {
  const options = { body, tag, data: path, icon: '/icon-192.png', renotify: true, requireInteraction: urgent };
  await self.registration.showNotification(title, options);
  // An open app keeps the badge at its own, exact count.
  if ((await self.clients.matchAll({ type: 'window' })).length > 0) return;
  await self.navigator.setAppBadge?.((await self.registration.getNotifications()).length);
}

async function open(path: string): Promise<void> {
  const [app] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  app?.postMessage({ open: path });
  await (app ? app.focus() : self.clients.openWindow(path));
}

export function showNotifications(): void {
  self.addEventListener('push', (event) => event.data && event.waitUntil(show(event.data.json())));
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data));
  });
}
