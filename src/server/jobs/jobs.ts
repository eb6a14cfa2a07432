import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { type Clock, HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Db, Transaction } from '../db/db.ts';
import type { Tables } from '../db/tables.ts';

const POLL_MS = SECOND_MS;
const LEASE_MS = MINUTE_MS;
const MAX_RUNNING = 8;

/** Work that outlives a request. It runs at least once, so running it twice must do no harm. */
export interface Job<Payload = unknown> {
  kind: string;
  payload: z.ZodType<Payload>;
  /** Without it the job is retried until it succeeds, at most an hour apart. */
  maxAttempts?: number;
  /** In place of that hour, for work that someone is waiting for. */
  longestWaitMs?: number;
  /** Makes it recur by itself, on one server at a time, with a null payload. */
  everyMs?: number;
  /** Long work gives up when the server is `stopping`, by throwing, and runs again later. */
  run(ctx: Context, payload: Payload, stopping: AbortSignal): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export interface JobOptions {
  runAt?: number;
  /** Replaces the waiting job of the same kind and key, which makes it a timer that can be moved. */
  key?: string;
}

export interface Jobs {
  add<Payload>(tx: Transaction, job: Job<Payload>, payload: Payload, options?: JobOptions): Promise<void>;
  /** Commands only add jobs. A server also runs them. */
  start(ctx: Context, jobs: Job[]): Promise<void>;
  /** Resolves when no job is due or running here. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

type JobRow = Tables['jobs'];

export function createJobs(db: Db, clock: Clock): Jobs {
  const running = new Map<string, Promise<void>>();
  let worker: { ctx: Context; jobs: Map<string, Job>; timers: NodeJS.Timeout[] } | undefined;
  const stopping = new AbortController();
  let claiming: Promise<void> = Promise.resolve();
  let isWakeWaiting = false;

  async function finish(row: JobRow, next: Pick<JobRow, 'runAt' | 'attempts'> | undefined): Promise<void> {
    // The lease is gone if the job was replaced meanwhile, and then the new one must stay.
    await db.write(async ({ sql }) => {
      const mine = { id: row.id, lease: row.lease };
      if (!next)
        return void (await sql
          .deleteFrom('jobs')
          .where((job) => job.and(mine))
          .execute());
      await sql
        .updateTable('jobs')
        .set({ ...next, lease: null })
        .where((job) => job.and(mine))
        .execute();
    });
  }

  async function run(ctx: Context, job: Job, row: JobRow): Promise<void> {
    try {
      await job.run(ctx, job.payload.parse(JSON.parse(row.payload)), stopping.signal);
    } catch (error) {
      ctx.log.warn({ err: error, job: job.kind, attempts: row.attempts }, 'job failed');
      const runAt = clock.now() + Math.min(job.longestWaitMs ?? HOUR_MS, SECOND_MS * 2 ** row.attempts);
      if (row.attempts < (job.maxAttempts ?? Number.POSITIVE_INFINITY))
        return finish(row, { runAt, attempts: row.attempts });
    }
    await finish(row, job.everyMs ? { runAt: clock.now() + job.everyMs, attempts: 0 } : undefined);
  }

  async function claim(): Promise<void> {
    if (!worker || running.size >= MAX_RUNNING) return;
    const { ctx, jobs } = worker;
    const now = clock.now();
    const due = await db.sql
      .selectFrom('jobs')
      .select(['id', 'kind', 'lease'])
      .where('runAt', '<=', now)
      .where('kind', 'in', [...jobs.keys()])
      .orderBy('runAt')
      .limit(MAX_RUNNING - running.size)
      .execute();
    for (const { id, kind, lease: lastLease } of due) {
      const job = jobs.get(kind);
      if (!job || running.has(lastLease ?? '')) continue;
      const lease = randomUUID();
      const row = await db.write(({ sql }) =>
        sql
          .updateTable('jobs')
          .set((old) => ({ lease, runAt: now + LEASE_MS, attempts: old('attempts', '+', 1) }))
          .where('id', '=', id)
          .where('runAt', '<=', now)
          .returningAll()
          .executeTakeFirst(),
      );
      if (!row) continue;
      const done = run(ctx, job, row)
        .catch(report)
        .finally(() => {
          running.delete(lease);
          wake();
        });
      running.set(lease, done);
    }
  }

  async function renewLeases(): Promise<void> {
    if (running.size === 0) return;
    const runAt = clock.now() + LEASE_MS;
    const leases = [...running.keys()];
    await db.write(({ sql }) => sql.updateTable('jobs').set({ runAt }).where('lease', 'in', leases).execute());
  }

  function report(error: unknown): void {
    worker?.ctx.log.error({ err: error }, 'could not reach the job table');
  }

  function wake(): void {
    if (isWakeWaiting) return;
    isWakeWaiting = true;
    claiming = claiming.then(() => {
      isWakeWaiting = false;
      return claim().catch(report);
    });
  }

  return {
    async add({ sql, afterCommit }, job, payload, { runAt = clock.now(), key = randomUUID() } = {}) {
      const fresh = { payload: JSON.stringify(payload), runAt, attempts: 0, lease: null };
      await sql
        .insertInto('jobs')
        .values({ id: `${job.kind}:${key}`, kind: job.kind, ...fresh })
        .onConflict((clash) => clash.column('id').doUpdateSet(fresh))
        .execute();
      if (runAt <= clock.now()) afterCommit(wake);
    },
    async start(ctx, jobs) {
      await db.write(async ({ sql }) => {
        for (const { kind } of jobs.filter((job) => job.everyMs)) {
          const row = { id: kind, kind, payload: 'null', runAt: clock.now(), attempts: 0 };
          await sql
            .insertInto('jobs')
            .values(row)
            .onConflict((clash) => clash.doNothing())
            .execute();
        }
      });
      const timers = [setInterval(wake, POLL_MS), setInterval(() => void renewLeases().catch(report), LEASE_MS / 3)];
      worker = { ctx, jobs: new Map(jobs.map((job) => [job.kind, job])), timers };
      wake();
    },
    async settle() {
      do {
        await Promise.all(running.values());
        wake();
        await claiming;
      } while (running.size > 0 || isWakeWaiting);
    },
    async stop() {
      for (const timer of worker?.timers ?? []) clearInterval(timer);
      worker = undefined;
      stopping.abort();
      await claiming;
      await Promise.all(running.values());
    },
  };
}
