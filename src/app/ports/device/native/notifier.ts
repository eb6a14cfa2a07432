import { Capacitor, registerPlugin } from '@capacitor/core';
import { Haptics, NotificationType } from '@capacitor/haptics';
import type { FirebaseMessagingPlugin } from '@capacitor-firebase/messaging';
import { withTimeout } from 'es-toolkit';
import * as z from 'zod';
import { t } from '../../../../contract/language/words.ts';
import { ANDROID_CHANNELS } from '../../../../contract/notifications.ts';
import type { Notifier } from '../notifier.ts';
import { DeviceError } from '../port.ts';
import { webNotifier } from '../web/notifier.ts';
import { stopperOf } from './listening.ts';

/** Registered here, since the package's own entry would bring Firebase's web SDK along. */
const Messaging = registerPlugin<FirebaseMessagingPlugin>('FirebaseMessaging');

const TOKEN_WAIT_MS = 30_000;
const ADDRESS_KEY = 'push address';
const HIGH_IMPORTANCE = 4;
const Data = z.object({ path: z.string().regex(/^\/(?!\/)/) });

/** Android lets a person silence each of these apart. Before Android 8 there are none, and the call fails. */
async function createChannels(): Promise<void> {
  if (Capacitor.getPlatform() !== 'android') return;
  for (const channel of Object.values(ANDROID_CHANNELS))
    await Messaging.createChannel({
      id: channel.id,
      name: channel.name(),
      importance: HIGH_IMPORTANCE,
      vibration: true,
    }).catch(() => undefined);
}

/** `hasPush` is whether the app was built with its Firebase project's file. */
export function createNativeNotifier(hasPush: boolean): Notifier {
  return {
    async permission() {
      if (!hasPush) return 'unsupported';
      const { receive } = await Messaging.checkPermissions();
      return receive === 'prompt-with-rationale' ? 'prompt' : receive;
    },
    async subscribe() {
      if ((await Messaging.requestPermissions()).receive !== 'granted')
        throw new DeviceError('denied', t('Allow notifications for this app in your phone’s settings.'));
      await createChannels();
      const { token } = await withTimeout(() => Messaging.getToken(), TOKEN_WAIT_MS).catch(() => {
        throw new DeviceError('unavailable', t('This phone could not reach its notification service.'));
      });
      localStorage.setItem(ADDRESS_KEY, token);
      return { channel: 'fcm', address: token, showsData: Capacitor.getPlatform() === 'android' };
    },
    async unsubscribe() {
      const address = localStorage.getItem(ADDRESS_KEY) ?? undefined;
      localStorage.removeItem(ADDRESS_KEY);
      void Promise.allSettled([Messaging.removeAllDeliveredNotifications(), Messaging.deleteToken()]);
      return address;
    },
    onOpen: (listener) =>
      stopperOf(
        Messaging.addListener('notificationActionPerformed', ({ notification }) => {
          const { data } = Data.safeParse(notification.data);
          if (data) listener(data.path);
        }),
      ),
    async dismiss(path) {
      if (!hasPush) return;
      // Of what the server sent, Android gives back only the tag, and an iPhone only the data.
      const notifications = (await Messaging.getDeliveredNotifications()).notifications.filter(
        ({ tag, data }) => tag === path || Data.safeParse(data).data?.path === path,
      );
      if (notifications.length > 0) await Messaging.removeDeliveredNotifications({ notifications });
    },
    // Android marks the icon by itself while a notification is waiting.
    setBadge: () => undefined,
    chime() {
      webNotifier.chime();
      Haptics.notification({ type: NotificationType.Warning }).catch(() => undefined);
    },
  };
}
