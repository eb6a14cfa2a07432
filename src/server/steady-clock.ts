import { uptime } from 'node:os';
import { type Clock, MINUTE_MS, SECOND_MS } from './clock.ts';
import type { Log } from './log.ts';

/** A smaller step is an ordinary correction, and is followed at once. */
const LARGEST_STEP_MS = 30 * SECOND_MS;
const BELIEVE_JUMP_AFTER_MS = 10 * MINUTE_MS;
/** Short, since timers wait for it. A machine that boots with the wrong time corrects it within seconds. */
const DOUBT_MS = MINUTE_MS;

export interface TimeSource {
  /** The machine's date and time, which anyone may set. */
  wallMs(): number;
  /** Only ever runs on, but stands still while the machine sleeps. */
  awakeMs(): number;
  /** Counts sleep too, and is slow to read. */
  uptimeMs(): number;
}

const MACHINE: TimeSource = {
  wallMs: () => Date.now(),
  awakeMs: () => performance.now(),
  uptimeMs: () => uptime() * SECOND_MS,
};

const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= LARGEST_STEP_MS;

/**
 * The machine's time without its passing jumps. Whatever lapses or is erased goes by this clock, so a wrong date
 * must last before it can do harm. Until then the time is counted on from the last that was believed.
 */
export function createSteadyClock(log: Log, source: Partial<TimeSource> = {}): Clock {
  const { wallMs, awakeMs, uptimeMs } = { ...MACHINE, ...source };
  /** The date at which `awakeMs` was zero. */
  let origin = wallMs() - awakeMs();
  let bootedAt = wallMs() - uptimeMs();
  let jump: { origin: number; seenAt: number } | undefined;
  let doubt: { since: number; endsAt: number } | undefined;

  const beginDoubt = (since: number): void => {
    doubt = { since, endsAt: awakeMs() + DOUBT_MS };
  };

  function isBelieved(wall: number, awake: number): boolean {
    // There is nothing better to count from.
    if (doubt) {
      beginDoubt(wall);
      return true;
    }
    if (jump && isNear(jump.origin, wall - awake)) return awake - jump.seenAt >= BELIEVE_JUMP_AFTER_MS;
    const hasSlept = isNear(wall - uptimeMs(), bootedAt);
    if (hasSlept) return true;
    jump = { origin: wall - awake, seenAt: awake };
    log.warn(
      { bySeconds: Math.round((jump.origin - origin) / SECOND_MS) },
      'the clock jumped, and is not followed yet',
    );
    return false;
  }

  function now(): number {
    const [wall, awake] = [wallMs(), awakeMs()];
    if (!isNear(wall - awake, origin)) {
      if (!isBelieved(wall, awake)) return Math.round(origin + awake);
      bootedAt = wall - uptimeMs();
    }
    if (doubt && awake >= doubt.endsAt) doubt = undefined;
    origin = wall - awake;
    jump = undefined;
    return wall;
  }

  return { now, doubt: () => beginDoubt(now()), doubtedSince: () => doubt?.since };
}
