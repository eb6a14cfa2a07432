import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import type * as z from 'zod';
import { type Clock, MINUTE_MS, SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Db, Transaction } from '../db/db.ts';
import {
  addRecurring,
  bringBackMisdated,
  EMERGENCY_LEASE_MS,
  type JobRow,
  listDueKinds,
  putJobs,
  renewLeases,
} from './job-table.ts';
import { type Lane, openLane, reportUnreachable } from './lane.ts';
import { type Priority, priorityOf, RANKS } from './priority.ts';

const POLL_MS = SECOND_MS;
/** A longer gap since jobs last ran is either a long stop or a wrong date, and only waiting tells which. */
const LONGEST_RESTART_MS = 10 * MINUTE_MS;

/**
 * Work that outlives a request. It runs at least once, so running it twice must do no harm. Each kind has a lane of
 * its own, in which the higher priority goes first.
 */
export interface Job<Payload = unknown> {
  kind: string;
  payload: z.ZodType<Payload>;
  /** Unless it is added through `atPriority`. Above routine, readiness shows when it is overdue. */
  priority?: Priority;
  /** How many run side by side on one server, in place of eight. */
  atOnce?: number;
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
  /** In one statement, so that telling many people holds the transaction's locks no longer than telling one. */
  addAll<Payload>(tx: Transaction, job: Job<Payload>, orders: (JobOptions & { payload: Payload })[]): Promise<void>;
  /** Commands only add jobs. A server also runs them. */
  start(ctx: Context, jobs: Job[]): Promise<void>;
  /** Resolves when no job is due or running here. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(db: Db, clock: Clock): Jobs {
  const lanes = new Map<string, Lane>();
  const stopping = new AbortController();
  const timers: NodeJS.Timeout[] = [];
  const chores = new Set<Promise<void>>();
  let poll = (): Promise<void> => Promise.resolve();

  async function idle(): Promise<void> {
    const pending = (): Promise<void>[] => [...chores, ...[...lanes.values()].flatMap((lane) => lane.pending())];
    while (pending().length > 0) await Promise.all(pending());
  }

  const addAll: Jobs['addAll'] = async (tx, job, orders) => {
    const [{ kind }, now] = [job, clock.now()];
    const priority = RANKS[priorityOf(tx) ?? job.priority ?? 'routine'];
    const rows = orders.map(({ payload, runAt = now, key = randomUUID() }) => {
      const fresh = { payload: JSON.stringify(payload), runAt, dueAt: runAt, priority, attempts: 0, lease: null };
      return { id: `${kind}:${key}`, kind, ...fresh };
    });
    await putJobs(tx.sql, rows);
    if (rows.some(({ runAt }) => runAt <= now)) tx.afterCommit(() => lanes.get(kind)?.wake());
  };

  return {
    add: (tx, job, payload, options) => addAll(tx, job, [{ payload, ...options }]),
    addAll,

    async start(ctx, jobs) {
      const recurring = jobs.filter((job) => job.everyMs);
      const lastRanAt = await addRecurring(db, recurring, clock.now());
      if (Math.abs(clock.now() - lastRanAt) > LONGEST_RESTART_MS) clock.doubt?.();
      for (const job of jobs) lanes.set(job.kind, openLane(ctx, job, stopping.signal));

      function chore(work: () => Promise<void>): Promise<void> {
        if (stopping.signal.aborted) return Promise.resolve();
        const done = work()
          .catch((error: unknown) => reportUnreachable(ctx, error))
          .finally(() => chores.delete(done));
        chores.add(done);
        return done;
      }
      let polledAt = Number.POSITIVE_INFINITY;
      poll = () =>
        chore(async () => {
          const [before, now] = [polledAt, clock.now()];
          polledAt = now;
          if (now < before) await bringBackMisdated(db, jobs, now);
          for (const kind of await listDueKinds(db.sql, now)) lanes.get(kind)?.wake();
        });
      const every = (ms: number, work: () => Promise<void>): unknown => timers.push(setInterval(() => chore(work), ms));
      const running = (): JobRow[] => [...lanes.values()].flatMap((lane) => lane.running());
      timers.push(setInterval(poll, POLL_MS));
      every(EMERGENCY_LEASE_MS / 3, () => renewLeases(db, running(), clock.now()));
      // The clock that was ahead may have been another server's.
      every(MINUTE_MS, () => bringBackMisdated(db, jobs, clock.now()));
      void poll();
    },

    async settle() {
      const countStarted = (): number => sumBy([...lanes.values()], (lane) => lane.started());
      let started: number;
      do {
        await idle();
        started = countStarted();
        await poll();
        await idle();
      } while (countStarted() > started);
    },

    async stop() {
      for (const timer of timers) clearInterval(timer);
      stopping.abort();
      await idle();
    },
  };
}
