import { randomUUID } from 'node:crypto';
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock.ts';
import type { Bus } from '../db/db.ts';

const MAX_CALLERS = 50_000;
/** A server reports a caller each time that they have used this share of their limit there. */
const REPORTED_SHARE = 1 / 20;

interface Window {
  endsAt: number;
  used: number;
  unreported: number;
}

type Report = [server: string, key: string, used: number, leftMs: number];
type Count = { current: number; ttl: number };

/**
 * Counts requests in memory, and tells the other servers about callers who are busy. No request waits
 * for that, and ordinary use sends nothing. The price is that each further server lets a twentieth more through.
 */
export function sharedRateStore(bus: Bus, clock: Clock): FastifyRateLimitStoreCtor {
  const self = randomUUID();
  const windows = new LRUCache<string, Window>({ max: MAX_CALLERS });

  function windowOf(key: string, now: number, lengthMs: number): Window {
    const current = windows.get(key);
    if (current && current.endsAt > now) return current;
    const fresh = { endsAt: now + lengthMs, used: 0, unreported: 0 };
    windows.set(key, fresh);
    return fresh;
  }

  bus.listen<Report>('rate', ([server, key, used, leftMs]) => {
    if (server !== self) windowOf(key, clock.now(), leftMs).used += used;
  });

  return class implements FastifyRateLimitStore {
    incr(key: string, done: (error: null, count: Count) => void, lengthMs: number, max: number): void {
      const now = clock.now();
      const window = windowOf(key, now, lengthMs);
      const ttl = window.endsAt - now;
      // Refused requests are not reported, so a flood never reaches the database.
      if (++window.used <= max && (++window.unreported >= max * REPORTED_SHARE || window.used === max)) {
        bus.send('rate', [self, key, window.unreported, ttl] satisfies Report);
        window.unreported = 0;
      }
      done(null, { current: window.used, ttl });
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}
