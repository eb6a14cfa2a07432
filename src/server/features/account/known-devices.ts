import { createHash } from 'node:crypto';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';

/** One more replaces the oldest. */
const MAX_KNOWN_DEVICES = 20;

/** With the user's id in it, so that the table does not show which accounts share a device. */
export function deviceIdOf(userId: string, deviceKey: string): string {
  return createHash('sha256').update(`${userId} ${deviceKey}`).digest('base64url');
}

/** The device's id, if the user has signed in on it before. */
export async function findKnownDevice(sql: Sql, userId: string, deviceKey?: string): Promise<string | undefined> {
  if (!deviceKey) return undefined;
  const devices = sql.selectFrom('knownDevices').select('id');
  return (await devices.where('id', '=', deviceIdOf(userId, deviceKey)).executeTakeFirst())?.id;
}

export async function rememberDevice({ db, clock }: Context, userId: string, deviceKey?: string): Promise<void> {
  if (!deviceKey || (await findKnownDevice(db.sql, userId, deviceKey))) return;
  await db.write(async ({ sql }) => {
    await sql
      .insertInto('knownDevices')
      .values({ id: deviceIdOf(userId, deviceKey), userId, addedAt: clock.now() })
      .onConflict((clash) => clash.doNothing())
      .execute();
    const newest = sql.selectFrom('knownDevices').select('id').where('userId', '=', userId).orderBy('addedAt', 'desc');
    await sql
      .deleteFrom('knownDevices')
      .where('userId', '=', userId)
      .where('id', 'not in', newest.limit(MAX_KNOWN_DEVICES))
      .execute();
  });
}

export async function listKnownDevices(sql: Sql, userId: string): Promise<{ addedAt: string }[]> {
  const rows = await sql.selectFrom('knownDevices').select('addedAt').where('userId', '=', userId).execute();
  return rows.map(({ addedAt }) => ({ addedAt: toTimestamp(addedAt) }));
}
