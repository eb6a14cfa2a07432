import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit';
import type { AppOptions, ServiceAccount } from 'firebase-admin/app';
import type { Message, Messaging } from 'firebase-admin/messaging';
import * as z from 'zod';
import { ANDROID_CHANNELS, type Notification } from '../../../contract/notifications.ts';
import { type Clock, SECOND_MS } from '../../clock.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';
import type { PushChannel, TargetOn } from './port.ts';

export type Fcm = PushChannel<TargetOn<'fcm'>> & Provider;

const KeyFile = z.object({ project_id: z.string(), client_email: z.string(), private_key: z.string() });
/** A mismatched credential is not among them: it may be this server's fault, and would cost every phone its address. */
const GONE = /^messaging\/(registration-token-not-registered|invalid-registration-token)$/;

function messageFor(
  { address: token, showsData }: TargetOn<'fcm'>,
  notification: Notification,
  lifetimeMs: number,
  nowMs: number,
): Message {
  const { title, body, path, tag = path, urgent } = notification;
  const channelId = ANDROID_CHANNELS[urgent ? 'urgent' : 'usual'].id;
  // Firebase keeps only the latest waiting notification message and throttles them, but delivers every data message.
  if (showsData)
    return { token, data: { title, body, path, tag, channelId }, android: { priority: 'high', ttl: lifetimeMs } };
  return {
    token,
    notification: { title, body },
    data: { path },
    android: { priority: 'high', ttl: lifetimeMs, notification: { tag, channelId } },
    apns: {
      headers: {
        // Apple takes at most 64 bytes here.
        'apns-collapse-id': createHash('sha256').update(tag).digest('base64url'),
        'apns-expiration': String(Math.ceil((nowMs + lifetimeMs) / SECOND_MS)),
      },
      payload: { aps: { sound: 'default' } },
    },
  };
}

function isGone({ code = '', message }: Error & { code?: string }): boolean {
  return GONE.test(code) || (code === 'messaging/invalid-argument' && /registration token/i.test(message));
}

/** Read at the start, so that a wrong path is reported then, though the SDK is loaded only for the first message. */
export function readKeyFile(path: string): ServiceAccount {
  try {
    const key = KeyFile.parse(JSON.parse(readFileSync(path, 'utf8')));
    return { projectId: key.project_id, clientEmail: key.client_email, privateKey: key.private_key };
  } catch {
    throw new SetupError('FCM_KEY_FILE must name the JSON key file of a Firebase service account.');
  }
}

export function createFcm(account: ServiceAccount, clock: Clock, overrides?: AppOptions): Fcm {
  const open = once(async (): Promise<Messaging> => {
    const [{ cert, initializeApp }, { getMessaging }] = await Promise.all([
      import('firebase-admin/app'),
      import('firebase-admin/messaging'),
    ]);
    return getMessaging(
      initializeApp({ credential: cert(account), projectId: account.projectId, ...overrides }, randomUUID()),
    );
  });

  return {
    name: 'Firebase Cloud Messaging',
    accepts: () => true,

    async send(target, notification, lifetimeMs) {
      const messaging = await open();
      return messaging.send(messageFor(target, notification, lifetimeMs, clock.now())).then(
        () => 'sent',
        (error: Error) => (isGone(error) ? 'gone' : Promise.reject(error)),
      );
    },

    async check() {
      const isDryRun = true;
      await (await open()).send({ topic: 'doctor' }, isDryRun).catch((error: unknown) => {
        throw new Error(`${reasonOf(error)} Check FCM_KEY_FILE, and that the project has Cloud Messaging switched on.`);
      });
      return 'accepts this server’s key';
    },
  };
}
