export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../contract/time.ts';
