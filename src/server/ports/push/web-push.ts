import { ECDH } from 'node:crypto';
import type { VapidKeys } from 'web-push';
import { SECOND_MS } from '../../clock.ts';
import { constant } from '../../db/constants.ts';
import type { Db } from '../../db/db.ts';
import type { Settings } from '../../settings.ts';
import type { WebPush } from './port.ts';

/** Those of Chrome and its relatives, Firefox, Edge and Safari. */
const PUSH_SERVICE =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|([\w-]+\.)+(push\.services\.mozilla\.com|notify\.windows\.com|push\.apple\.com))$/;
/** The protocol wants a contact for the sender. Apple's service refuses one on localhost. */
const NO_CONTACT = 'mailto:unset@example.org';

function isPublicKey(key: string): boolean {
  try {
    ECDH.convertKey(key, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}

export function createWebPush(db: Db, { PUBLIC_URL, PUSH_SERVICE_URL }: Settings): WebPush {
  const subject = PUBLIC_URL?.startsWith('https:') ? PUBLIC_URL : NO_CONTACT;
  const loadLibrary = async () => (await import('web-push')).default;

  async function loadKeys(): Promise<VapidKeys> {
    const { generateVAPIDKeys } = await loadLibrary();
    return JSON.parse(await constant(db, 'web-push-keys', () => JSON.stringify(generateVAPIDKeys())));
  }

  return {
    publicKey: async () => (await loadKeys()).publicKey,

    // Users give the address, so any other host would let them aim the server at its own network.
    accepts({ address, keys }) {
      if (!URL.canParse(address) || !isPublicKey(keys.p256dh)) return false;
      const { origin, username, password } = new URL(address);
      return !username && !password && (PUSH_SERVICE.test(origin) || origin === PUSH_SERVICE_URL);
    },

    async send({ address, keys }, notification, lifetimeMs, signal) {
      const { headers, body } = (await loadLibrary()).generateRequestDetails(
        { endpoint: address, keys },
        JSON.stringify(notification),
        { vapidDetails: { subject, ...(await loadKeys()) }, TTL: Math.ceil(lifetimeMs / SECOND_MS), urgency: 'high' },
      );
      const response = await fetch(address, {
        method: 'POST',
        headers,
        body: new Uint8Array(body),
        redirect: 'error',
        signal,
      });
      await response.body?.cancel();
      if (response.status === 404 || response.status === 410) return 'gone';
      if (!response.ok) throw new Error(`The push service answered ${response.status}`);
      return 'sent';
    },
  };
}
