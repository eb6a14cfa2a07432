import { coverChanged } from '../../../contract/staffing.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { EVERYONE } from '../../ports/realtime/port.ts';
import { lockUser } from '../account/index.ts';

/** Each language that any of these people has listed. */
export async function languagesSpokenBy(sql: Sql, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const listed = sql.selectFrom('spokenLanguages').select('language').distinct().where('userId', 'in', userIds);
  return (await listed.orderBy('language').execute()).map(({ language }) => language);
}

export async function forgetLanguages({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('spokenLanguages').where('userId', '=', userId).execute();
}

export async function setLanguages(ctx: Context, tx: Transaction, userId: string, languages: string[]): Promise<void> {
  const { available, dutyRegionId: regionId } = await lockUser(tx, userId);
  await forgetLanguages(tx, userId);
  const rows = languages.map((language) => ({ userId, language }));
  if (rows.length > 0) await tx.sql.insertInto('spokenLanguages').values(rows).execute();
  if (available && regionId) await ctx.realtime.publish(tx, [EVERYONE], coverChanged, { regionId });
}
