import { chunk, sortBy } from 'es-toolkit';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock.ts';
import type { Db, Sql } from '../db/db.ts';
import type { Tables } from '../db/tables.ts';
import type { Job } from './jobs.ts';
import { RANKS } from './priority.ts';

const LEASE_MS = MINUTE_MS;
/** Short, since that is how long an emergency waits when its server dies. */
export const EMERGENCY_LEASE_MS = 15 * SECOND_MS;
export const LONGEST_WAIT_MS = HOUR_MS;
const ROWS_PER_INSERT = 500;

export type JobRow = Tables['jobs'];
export type NextRun = Pick<JobRow, 'runAt' | 'dueAt' | 'attempts'>;

interface Wanted {
  kind: string;
  now: number;
  /** Jobs that fell due before this are left waiting, unless they are emergencies. */
  notBefore: number;
  lowestRank: JobRow['priority'];
  /** Of jobs that are still running here, though their time has passed. */
  exceptLeases: string[];
  limit: number;
}

/** Each replaces the row with its id. Writers lock those in one order, so that they cannot deadlock. */
export async function putJobs(sql: Sql, rows: JobRow[]): Promise<void> {
  for (const some of chunk(sortBy(rows, ['id']), ROWS_PER_INSERT)) {
    await sql
      .insertInto('jobs')
      .values(some)
      .onConflict((clash) =>
        clash.column('id').doUpdateSet(({ ref }) => ({
          payload: ref('excluded.payload'),
          priority: ref('excluded.priority'),
          dueAt: ref('excluded.dueAt'),
          runAt: ref('excluded.runAt'),
          attempts: 0,
          lease: null,
        })),
      )
      .execute();
  }
}

export function listDue(sql: Sql, wanted: Wanted): Promise<Pick<JobRow, 'id' | 'priority'>[]> {
  const { kind, now, notBefore, lowestRank, exceptLeases, limit } = wanted;
  return sql
    .selectFrom('jobs')
    .select(['id', 'priority'])
    .where('kind', '=', kind)
    .where('priority', '>=', lowestRank)
    .where('runAt', '<=', now)
    .where((row) => row('runAt', '>=', notBefore).or('priority', '=', RANKS.emergency))
    .$if(exceptLeases.length > 0, (query) =>
      query.where((row) => row('lease', 'is', null).or('lease', 'not in', exceptLeases)),
    )
    .orderBy('priority', 'desc')
    .orderBy('runAt')
    .limit(limit)
    .execute();
}

export async function listDueKinds(sql: Sql, now: number): Promise<string[]> {
  const rows = await sql.selectFrom('jobs').select('kind').distinct().where('runAt', '<=', now).execute();
  return rows.map(({ kind }) => kind);
}

/** Those of the rows that no other writer has, so that changing several at once can never deadlock. */
function unlocked({ dialect }: Db, sql: Sql, ids: string[]): SelectQueryBuilder<Tables, 'jobs', { id: string }> {
  const rows = sql.selectFrom('jobs').select('id').where('id', 'in', ids);
  return dialect === 'postgres' ? rows.forUpdate().skipLocked() : rows;
}

function leaseEnd(row: ExpressionBuilder<Tables, 'jobs'>, now: number): Expression<number> {
  const lastsMs = row.case().when('priority', '=', RANKS.emergency).then(EMERGENCY_LEASE_MS).else(LEASE_MS).end();
  return row(row.cast<number>(row.val(now), 'bigint'), '+', lastsMs);
}

/** Resolves with those that no other server took first. */
export function takeLease(db: Db, ids: string[], lease: string, now: number): Promise<JobRow[]> {
  return db.write(({ sql }) =>
    sql
      .updateTable('jobs')
      .set((old) => ({ lease, runAt: leaseEnd(old, now), attempts: old('attempts', '+', 1) }))
      .where('id', 'in', unlocked(db, sql, ids))
      .where('runAt', '<=', now)
      .returningAll()
      .execute(),
  );
}

export async function renewLeases(db: Db, rows: JobRow[], now: number): Promise<void> {
  if (rows.length === 0) return;
  const [ids, leases] = [rows.map(({ id }) => id), rows.map(({ lease }) => lease)];
  await db.write(({ sql }) =>
    sql
      .updateTable('jobs')
      .set((row) => ({ runAt: leaseEnd(row, now) }))
      .where('id', 'in', unlocked(db, sql, ids))
      .where('lease', 'in', leases)
      .execute(),
  );
}

/** The lease is gone if the job was replaced meanwhile, and then the new one must stay. */
export async function finish(db: Db, { id, lease }: JobRow, next: NextRun | undefined): Promise<void> {
  const isMine = (job: ExpressionBuilder<Tables, 'jobs'>): Expression<SqlBool> => job.and({ id, lease });
  await db.write(async ({ sql }) => {
    if (next)
      await sql
        .updateTable('jobs')
        .set({ ...next, lease: null })
        .where(isMine)
        .execute();
    else await sql.deleteFrom('jobs').where(isMine).execute();
  });
}

/** Resolves with about the last time at which any server ran jobs, or with `now` if none ever did. */
export function addRecurring(db: Db, recurring: Job[], now: number): Promise<number> {
  return db.write(async ({ sql }) => {
    for (const { kind, priority = 'routine' } of recurring) {
      await sql
        .insertInto('jobs')
        .values({ id: kind, kind, payload: 'null', runAt: now, dueAt: now, attempts: 0, priority: RANKS[priority] })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
    const kinds = recurring.map(({ kind }) => kind);
    const soonest = sql.selectFrom('jobs').select('runAt').where('id', 'in', kinds).orderBy('runAt').limit(1);
    return (await soonest.executeTakeFirst())?.runAt ?? now;
  });
}

/** Leases, retries and recurring jobs that are further off than they can be were dated by a clock that was ahead. */
export async function bringBackMisdated(db: Db, jobs: Job[], now: number): Promise<void> {
  const intervals = new Map(jobs.map(({ kind, everyMs }) => [kind, everyMs]));
  const later = await db.sql
    .selectFrom('jobs')
    .select(['id', 'kind', 'runAt', 'attempts', 'lease'])
    .where('runAt', '>', now + 2 * LEASE_MS)
    .where((row) => row('attempts', '>', 0).or('id', '=', row.ref('kind')))
    .execute();
  for (const { id, kind, runAt, attempts, lease } of later) {
    const longestMs = lease ? LEASE_MS : attempts > 0 ? LONGEST_WAIT_MS : intervals.get(kind);
    if (longestMs === undefined || runAt <= now + longestMs + LEASE_MS) continue;
    // Whoever holds the lease gets the time to renew it.
    const soon = lease ? now + LEASE_MS : now;
    await db.write(({ sql }) =>
      sql
        .updateTable('jobs')
        .set({ runAt: soon, dueAt: soon })
        .where((row) => row.and({ id, runAt }))
        .execute(),
    );
  }
}
