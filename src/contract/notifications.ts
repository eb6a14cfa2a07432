import * as z from 'zod';
import { endpoint, NoReply } from './endpoint.ts';
import { msg } from './language/words.ts';
import { eventKind } from './realtime.ts';

/** Shown on a lock screen and carried by an outside service, so it never holds medical text. */
export const Notification = z.object({
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens. */
  path: z.string(),
  /** A later notification with the same tag replaces this one. Without it the path serves. */
  tag: z.string().optional(),
  /** Stays on screen until it is tapped, where the device allows. */
  urgent: z.boolean().optional(),
});
export type Notification = z.infer<typeof Notification>;

/** The same news, for an app that is open. */
export const notified = eventKind('notification', Notification.partial(), ['urgent']);

export const ANDROID_CHANNELS = {
  usual: { id: 'answers', name: msg('Answers and updates') },
  urgent: { id: 'urgent', name: msg('Urgent') },
};

const Address = z.string().min(1).max(2000);

function base64UrlOf(bytes: number): z.ZodString {
  return z.string().regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}=*$`), {
    error: msg('Give {bytes} bytes in base64url.', { bytes }),
  });
}

/** Where one device is reached. */
export const PushTarget = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('web'),
    address: Address,
    keys: z.object({ p256dh: base64UrlOf(65), auth: base64UrlOf(16) }),
  }),
  z.object({
    channel: z.literal('fcm'),
    address: Address,
    /** Set by the Android app, which shows data messages itself. */
    showsData: z.boolean().optional(),
  }),
]);
export type PushTarget = z.infer<typeof PushTarget>;

export const notificationsApi = {
  webPushKey: endpoint({
    method: 'GET',
    path: '/notifications/web-push-key',
    summary: 'Read the public key that a browser subscribes with',
    access: 'user',
    reply: z.object({ publicKey: z.string() }),
  }),
  subscribe: endpoint({
    method: 'PUT',
    path: '/notifications/device',
    summary: 'Send one’s notifications to a device',
    access: 'user',
    body: PushTarget,
    reply: NoReply,
  }),
  unsubscribe: endpoint({
    method: 'DELETE',
    path: '/notifications/device',
    summary: 'Stop sending one’s notifications to a device',
    access: 'user',
    body: z.object({ address: Address }),
    reply: NoReply,
  }),
};
