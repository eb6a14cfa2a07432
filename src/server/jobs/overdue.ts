import { invert } from 'es-toolkit';
import { type Clock, MINUTE_MS, SECOND_MS } from '../clock.ts';
import type { Db } from '../db/db.ts';
import { type Priority, RANKS } from './priority.ts';

const ALLOWED_MS: Record<Priority, number> = {
  emergency: 10 * SECOND_MS,
  urgent: 30 * SECOND_MS,
  routine: 5 * MINUTE_MS,
};

export interface Overdue {
  kind: string;
  priority: Priority;
  count: number;
}

/** Jobs that should be done by now, be they waiting, hanging or failing. A routine one may take as long as it needs. */
export async function countOverdue({ db, clock }: { db: Db; clock: Clock }): Promise<Overdue[]> {
  const now = clock.now();
  const names = invert(RANKS);
  const rows = await db.sql
    .selectFrom('jobs')
    .select(({ fn }) => ['kind', 'priority', fn.countAll<number>().as('count')])
    .where((row) =>
      row.or(
        Object.values(names).map((name) => row('priority', '=', RANKS[name]).and('dueAt', '<', now - ALLOWED_MS[name])),
      ),
    )
    .where((row) => row('priority', '>', RANKS.routine).or('lease', 'is', null))
    .groupBy(['kind', 'priority'])
    .execute();
  return rows.map((row) => ({ ...row, priority: names[row.priority] }));
}
