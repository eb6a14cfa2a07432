import { omit, uniq } from 'es-toolkit';
import * as z from 'zod';
import type { Words } from '../../../contract/language/words.ts';
import { Notification, notified, PushTarget } from '../../../contract/notifications.ts';
import { HOUR_MS, SECOND_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { withDeadline } from '../../deadline.ts';
import { defineJob } from '../../jobs/jobs.ts';
import { atPriority, type Priority } from '../../jobs/priority.ts';
import { inLanguage } from '../../language.ts';
import type { PushChannel } from '../../ports/push/port.ts';
import type { Recipients } from '../../ports/realtime/port.ts';

/** News of a queue or a tow truck misleads when it is older. */
const LIFETIME_MS = HOUR_MS;
const SEND_DEADLINE_MS = 10 * SECOND_MS;

export interface Alert extends Omit<Notification, 'title' | 'body'> {
  title: Words;
  body: Words;
  /** It calls someone to an emergency, so it is sent ahead of everything else. Devices are not told this. */
  emergency?: boolean;
}

function priorityFor({ emergency, urgent }: Alert): Priority {
  if (emergency) return 'emergency';
  return urgent ? 'urgent' : 'routine';
}

export function channelFor({ push }: Context, target: PushTarget): PushChannel<PushTarget> | undefined {
  return push[target.channel];
}

export const deliverNotification = defineJob({
  kind: 'deliver-notification',
  payload: z.object({ deviceId: z.string(), userId: z.string(), notification: Notification, expiresAt: z.number() }),
  atOnce: 32,
  async run(ctx, { deviceId, userId, notification, expiresAt }) {
    // The device may have been signed out, or passed to someone else, since.
    const device = await ctx.db.sql
      .selectFrom('pushDevices')
      .select('target')
      .where((row) => row.and({ id: deviceId, userId }))
      .executeTakeFirst();
    const lifetimeMs = expiresAt - ctx.clock.now();
    if (!device || lifetimeMs <= 0) return;
    const target = PushTarget.parse(JSON.parse(device.target));
    const channel = channelFor(ctx, target);
    const outcome =
      channel?.accepts(target) &&
      (await withDeadline(SEND_DEADLINE_MS, (signal) => channel.send(target, notification, lifetimeMs, signal)));
    if (outcome === 'sent') return;
    await ctx.db.write(({ sql }) => sql.deleteFrom('pushDevices').where('id', '=', deviceId).execute());
  },
});

/** Reaches the users' devices once the transaction has committed, even where the app is closed, each in their own language. */
export async function notify(ctx: Context, tx: Transaction, to: Recipients, alert: Alert): Promise<void> {
  const userIds = to.filter((id) => id !== null);
  if (userIds.length === 0) return;
  const hurried = atPriority(tx, priorityFor(alert));
  const reached = await tx.sql
    .selectFrom('users')
    .leftJoin('pushDevices', (devices) =>
      // A new password signs every other device out.
      devices.onRef('userId', '=', 'users.id').onRef('subscribedAt', '>=', 'tokensValidFrom'),
    )
    .select(['users.id as userId', 'language', 'pushDevices.id as deviceId'])
    .where('users.id', 'in', userIds)
    .execute();
  const expiresAt = ctx.clock.now() + LIFETIME_MS;
  for (const language of uniq(reached.map((row) => row.language))) {
    const readers = reached.filter((row) => row.language === language);
    const words = inLanguage(language ?? 'en', () => ({ title: alert.title(), body: alert.body() }));
    const notification = { ...omit(alert, ['emergency']), ...words };
    await ctx.realtime.publish(hurried, uniq(readers.map(({ userId }) => userId)), notified, notification);
    const deliveries = readers.flatMap(({ deviceId, userId }) =>
      deviceId
        ? {
            payload: { deviceId, userId, notification, expiresAt },
            // A retry of older news must not land on top of newer.
            key: `${deviceId}:${alert.tag ?? alert.path}`,
          }
        : [],
    );
    await ctx.jobs.addAll(hurried, deliverNotification, deliveries);
  }
}
