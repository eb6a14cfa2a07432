import { msg, type Words } from '../../../contract/language/words.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import { onDuty, staffOf } from '../account/index.ts';
import { alertUncovered } from '../chat/index.ts';
import { type Alert, notify } from '../notifications/index.ts';

/** For whatever calls an operator to a traveller. It is sent ahead of every other notification. */
export function callOperators(ctx: Context, tx: Transaction, to: (string | null)[], news: Alert): Promise<void> {
  return notify(ctx, tx, to, { ...news, urgent: true, emergency: true });
}

interface Call {
  regionId: string;
  title: Words;
  tag: string;
  /** The operator who has just failed to answer, or has let go. */
  exceptId?: string | null;
}

/** With nobody else on duty, the administrators and those who are off are called. */
export async function alertOperators(
  ctx: Context,
  tx: Transaction,
  { regionId, exceptId, ...news }: Call,
): Promise<void> {
  const others = (ids: string[]): string[] => ids.filter((id) => id !== exceptId);
  const working = others(await onDuty(tx.sql, regionId, 'operator'));
  if (working.length === 0) await alertUncovered(ctx, tx, { regionId, category: 'roadside' });
  const to = working.length > 0 ? working : others(await staffOf(tx.sql, regionId, 'operator'));
  await callOperators(ctx, tx, to, { ...news, body: msg('Open the queue to see it.'), path: '/staff' });
}
