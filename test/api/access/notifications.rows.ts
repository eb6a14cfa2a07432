import { createECDH } from 'node:crypto';
import { notificationsApi } from '../../../src/contract/notifications.ts';
import { SIGNED_IN } from './cast.ts';

// Nothing is sent there, since these rows cause no notification.
const PUSH_SERVICE_URL = 'http://127.0.0.1';
const address = `${PUSH_SERVICE_URL}/device`;
const keys = { p256dh: createECDH('prime256v1').generateKeys('base64url'), auth: 'A'.repeat(22) };

export const worldOptions = { environment: { PUSH_SERVICE_URL } };

export const rows = [
  { endpoint: notificationsApi.webPushKey, allowed: SIGNED_IN },
  {
    endpoint: notificationsApi.subscribe,
    allowed: SIGNED_IN,
    arrange: () => ({ body: { channel: 'web', address, keys } }),
  },
  { endpoint: notificationsApi.unsubscribe, allowed: SIGNED_IN, arrange: () => ({ body: { address } }) },
];
