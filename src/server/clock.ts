export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Says that the time may be wrong. A clock without this is always believed. */
  doubt?(): void;
  /** As of the last `now`: when the doubt began, until the time has held steady for long enough. */
  doubtedSince?(): number | undefined;
}

export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../contract/values/time.ts';
