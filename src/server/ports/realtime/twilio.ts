import { compact, difference, once, uniq } from 'es-toolkit';
import * as z from 'zod';
import { DELETED_USER } from '../../../contract/account.ts';
import { POLL_INTERVAL_MS } from '../../../contract/realtime.ts';
import { TWILIO_SESSION_EVENT, TwilioAttributes } from '../../../contract/system/providers.ts';
import type { Db, Transaction } from '../../db/db.ts';
import { defineJob, type Jobs } from '../../jobs/jobs.ts';
import type { Log } from '../../log.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';
import { EVERYONE, type HostedRealtime, type Recipients } from './port.ts';
import type { TwilioAccount, TwilioApi, TwilioMessage } from './twilio-api.ts';
import { createChannels } from './twilio-channels.ts';
import { toHint, toMessage } from './twilio-messages.ts';
import { type DefaultRole, isLocked, lockDefaultRoles, readDefaultRoles } from './twilio-roles.ts';

/** About two minutes of trying. By then the device has fetched of its own accord. */
const INBOX_ATTEMPTS = 12;

/** Each user's own conversation, for what belongs to no channel, such as a staff queue. It carries no text. */
const inboxOf = (userId: string): string => `user-${userId}`;

const peopleIn = (ids: Recipients): string[] => difference(uniq(compact(ids)), [EVERYONE, DELETED_USER.id]);

/** The SDK is loaded at first use, so that the server is ready sooner. */
async function loadApi(account: TwilioAccount): Promise<TwilioApi> {
  return (await import('./twilio-api.ts')).connectTwilio(account);
}

function explain(error: Error & { status?: number }): never {
  const advice: Record<number, string> = {
    401: 'Check TWILIO_ACCOUNT_SID, TWILIO_API_KEY and TWILIO_API_SECRET.',
    404: 'Check TWILIO_SERVICE_SID.',
  };
  throw new SetupError(
    `A call to Twilio failed (${reasonOf(error)}). ${advice[error.status ?? 0] ?? 'Check the network.'}`,
  );
}

export function createTwilioRealtime(
  account: TwilioAccount,
  { db, jobs, log }: { db: Db; jobs: Jobs; log: Log },
): HostedRealtime & Provider {
  const connect = once(() => loadApi(account));
  let areRolesLocked = false;
  const warnOfOpenRoles = once(() =>
    log.warn('Twilio carries only hints until "travel-assistant twilio set-up" is run'),
  );

  // With Twilio's own default roles, anyone may join a conversation whose name they know.
  const post: TwilioApi['post'] = async (name, message) => {
    const api = await connect();
    areRolesLocked ||= (await readDefaultRoles(api)).every(isLocked);
    if (areRolesLocked) return api.post(name, message);
    warnOfOpenRoles();
    return api.post(name, toHint(message.attributes.event));
  };
  const setMembers: TwilioApi['setMembers'] = async (name, identities) =>
    (await connect()).setMembers(name, identities);
  const channels = createChannels({ setMembers, post }, db, jobs);

  // Someone who has never connected has no inbox, and has missed nothing.
  const postToInbox = defineJob({
    kind: 'twilio-inbox',
    payload: z.object({ userId: z.string(), body: z.string(), attributes: TwilioAttributes }),
    maxAttempts: INBOX_ATTEMPTS,
    longestWaitMs: POLL_INTERVAL_MS,
    run: async (_ctx, { userId, ...message }) => void (await post(inboxOf(userId), message)),
  });

  const removeUser = defineJob({
    kind: 'twilio-remove-user',
    payload: z.string(),
    run: async (_ctx, userId) => (await connect()).removeUser(userId),
  });

  async function tell(tx: Transaction, userIds: string[], message: TwilioMessage): Promise<void> {
    const posts = userIds.map((userId) => ({ payload: { userId, ...message } }));
    await jobs.addAll(tx, postToInbox, posts);
  }

  const publish: HostedRealtime['publish'] = async (tx, to, kind, data, channel) => {
    const recipients = peopleIn(to);
    const members = peopleIn(channel?.members ?? []);
    const isForAllMembers = difference(members, recipients).length === 0;
    if (channel) {
      const message = toMessage(kind, data, { mayCarryData: !channel.isConfidential });
      await channels.update(tx, channel.id, members, isForAllMembers ? message : undefined);
    }
    const others = isForAllMembers ? difference(recipients, members) : recipients;
    await tell(tx, others, toMessage(kind, data, { mayCarryData: false }));
  };

  return {
    kind: 'hosted',
    name: 'Twilio',
    publicSettings: { twilio: { socketUrl: account.socketUrl } },
    origins: [new URL(account.socketUrl).origin],
    jobs: [channels.job, postToInbox, removeUser],

    publish,
    signal(to, kind, data) {
      db.write((tx) => publish(tx, to, kind, data)).catch((error: unknown) =>
        log.warn({ err: error }, 'lost a signal'),
      );
    },
    disconnect: (tx, userId) => tell(tx, [userId], toHint(TWILIO_SESSION_EVENT)),
    close: () => undefined,

    async issueToken(userId) {
      await db.write((tx) => channels.update(tx, inboxOf(userId), [userId]));
      return (await connect()).issueToken(userId);
    },

    async forget(tx, userId) {
      await channels.update(tx, inboxOf(userId), []);
      await jobs.add(tx, removeUser, userId);
    },

    async check() {
      if ((await connect().then(readDefaultRoles).catch(explain)).every(isLocked))
        return 'The keys work, and the roles are locked down.';
      throw new SetupError('The default roles let anyone create, join or send. Run: travel-assistant twilio set-up');
    },
  };
}

export async function setUpTwilio(account: TwilioAccount): Promise<DefaultRole[]> {
  const roles = await lockDefaultRoles(await loadApi(account)).catch(explain);
  const open = roles.find((role) => !isLocked(role));
  if (open) throw new SetupError(`The role “${open.friendlyName}” still allows ${open.permissions.join(', ')}.`);
  return roles;
}
