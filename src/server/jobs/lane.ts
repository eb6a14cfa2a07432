import { randomUUID } from 'node:crypto';
import { compact, uniq } from 'es-toolkit';
import { SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { finish, type JobRow, LONGEST_WAIT_MS, listDue, type NextRun, takeLease } from './job-table.ts';
import type { Job } from './jobs.ts';
import { RANKS } from './priority.ts';

const USUAL_AT_ONCE = 8;
/** So many that calls to a service that hangs leave room for those to one that works. */
const EMERGENCIES_AT_ONCE = 256;
const LONGEST_EMERGENCY_WAIT_MS = 15 * SECOND_MS;

/** Runs the jobs of one kind, which therefore never wait for those of another. */
export interface Lane {
  /** Looks for jobs that are due. */
  wake(): void;
  running(): JobRow[];
  /** How many it has ever started. */
  started(): number;
  /** What it is busy with. */
  pending(): Promise<void>[];
}

export function reportUnreachable({ log }: Context, error: unknown): void {
  log.error({ err: error }, 'could not reach the job table');
}

/** Resolves with when it runs next, if at all. */
async function attempt(ctx: Context, job: Job, row: JobRow, stopping: AbortSignal): Promise<NextRun | undefined> {
  const { attempts, dueAt, priority } = row;
  try {
    await job.run(ctx, job.payload.parse(JSON.parse(row.payload)), stopping);
  } catch (error) {
    ctx.log.warn({ err: error, job: job.kind, attempts }, 'job failed');
    const longestMs = priority === RANKS.emergency ? LONGEST_EMERGENCY_WAIT_MS : (job.longestWaitMs ?? LONGEST_WAIT_MS);
    const runAt = ctx.clock.now() + Math.min(longestMs, SECOND_MS * 2 ** attempts);
    if (attempts < (job.maxAttempts ?? Number.POSITIVE_INFINITY)) return { runAt, dueAt, attempts };
  }
  if (!job.everyMs) return undefined;
  const runAt = ctx.clock.now() + job.everyMs;
  return { runAt, dueAt: runAt, attempts: 0 };
}

export function openLane(ctx: Context, job: Job, stopping: AbortSignal): Lane {
  const { db, clock } = ctx;
  const { kind, atOnce = USUAL_AT_ONCE } = job;
  const running = new Map<JobRow, Promise<void>>();
  let claiming: Promise<void> | undefined;
  let isWoken = false;
  let started = 0;

  /** Jobs of a lower rank are not counted, so they never keep a higher one out. */
  function hasRoom(rank: number, taken: Pick<JobRow, 'priority'>[]): boolean {
    const places = rank === RANKS.emergency ? EMERGENCIES_AT_ONCE : atOnce;
    return taken.filter(({ priority }) => priority >= rank).length < places;
  }

  function start(row: JobRow): void {
    const done = attempt(ctx, job, row, stopping)
      .then((next) => finish(db, row, next))
      .catch((error: unknown) => reportUnreachable(ctx, error))
      .finally(() => {
        running.delete(row);
        wake();
      });
    running.set(row, done);
    started++;
  }

  async function claim(): Promise<void> {
    const now = clock.now();
    // While the date may be wrong, nothing runs merely because of it.
    const doubtedSince = clock.doubtedSince?.();
    if (doubtedSince !== undefined && job.everyMs) return;
    const taken = [...running.keys()];
    const lowestRank = Object.values(RANKS).find((rank) => hasRoom(rank, taken));
    if (lowestRank === undefined) return;
    const exceptLeases = uniq(compact(taken.map(({ lease }) => lease)));
    const wanted = { kind, now, notBefore: doubtedSince ?? 0, lowestRank, exceptLeases, limit: atOnce };
    const chosen: Pick<JobRow, 'id' | 'priority'>[] = [];
    for (const row of await listDue(db.sql, wanted)) {
      if (hasRoom(row.priority, [...taken, ...chosen])) chosen.push(row);
    }
    if (chosen.length === 0) return;
    const ids = chosen.map(({ id }) => id);
    const rows = await takeLease(db, ids, randomUUID(), now);
    for (const row of rows.toSorted((a, b) => b.priority - a.priority)) start(row);
    if (rows.length === atOnce) wake();
  }

  async function claimWhileWoken(): Promise<void> {
    while (isWoken && !stopping.aborted) {
      isWoken = false;
      await claim().catch((error: unknown) => reportUnreachable(ctx, error));
    }
    claiming = undefined;
  }

  function wake(): void {
    isWoken = true;
    // Not at once, so that the jobs of one commit are claimed together.
    claiming ??= Promise.resolve().then(claimWhileWoken);
  }

  return {
    wake,
    started: () => started,
    running: () => [...running.keys()],
    pending: () => compact([claiming, ...running.values()]),
  };
}
