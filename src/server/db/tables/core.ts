/** SQLite has no boolean, so both databases store 0 or 1. */
export type Flag = 0 | 1;
/** Milliseconds since the epoch, in a `bigint` column. */
export type EpochMs = number;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface CoreTables {
  /** Values that every server of a deployment must agree on, such as signing keys. */
  constants: { name: string; value: string };
  jobs: {
    id: string;
    kind: string;
    payload: string;
    /** Routine, urgent or emergency. */
    priority: 0 | 1 | 2;
    /** Leases and retries move `runAt` on, and leave this. */
    dueAt: EpochMs;
    runAt: EpochMs;
    attempts: number;
    lease: string | null;
  };
  latestCalls: { key: string; seq: number; expiresAt: EpochMs };
  quotas: { key: string; used: number; resetsAt: EpochMs };
}
