import { delay, Mutex } from 'es-toolkit';
import { type Clock, SECOND_MS } from '../../clock.ts';
import type { Db } from '../../db/db.ts';
import { withDeadline } from '../../deadline.ts';

const GAP_MS = SECOND_MS;
const CALL_TIMEOUT_MS = 4 * SECOND_MS;
/** With the call itself, less than the app waits for an answer. */
const LONGEST_WAIT_MS = 6 * SECOND_MS;
const LOOK_AGAIN_MS = 50;

export interface Turn {
  signal: AbortSignal;
  /** Keeps every server away for longer than usual. */
  restFor(ms: number): void;
}

export type InTurn = <Result>(call: (turn: Turn) => Promise<Result>) => Promise<Result>;

/** One call at a time among all servers, each a second after the last one ended, so that no delay can bunch them. */
export function createTurns(db: Db, clock: Clock, name: string): InTurn {
  const line = new Mutex();

  function reserve(freeAt: number, ifFreeBy: number): Promise<unknown> {
    return db.write(({ sql }) =>
      sql
        .insertInto('turns')
        .values({ name, freeAt })
        .onConflict((clash) => clash.column('name').doUpdateSet({ freeAt }).where('turns.freeAt', '<=', ifFreeBy))
        .returning('name')
        .executeTakeFirst(),
    );
  }

  /** Resolves with the time at which the turn lapses, should this server die holding it. */
  async function waitForTurn(giveUpAt: number): Promise<number> {
    for (;;) {
      const row = await db.sql.selectFrom('turns').select('freeAt').where('name', '=', name).executeTakeFirst();
      const [now, freeAt] = [clock.now(), row?.freeAt ?? 0];
      if (Math.max(now, freeAt - CALL_TIMEOUT_MS - GAP_MS) > giveUpAt)
        throw new Error('it is busy, or asked for a pause');
      const lapsesAt = now + CALL_TIMEOUT_MS + GAP_MS;
      if (freeAt <= now && (await reserve(lapsesAt, now))) return lapsesAt;
      await delay(LOOK_AGAIN_MS);
    }
  }

  return async (call) => {
    const giveUpAt = clock.now() + LONGEST_WAIT_MS;
    await line.acquire();
    const lapsesAt = await waitForTurn(giveUpAt).finally(() => line.release());
    let restMs = GAP_MS;
    const restFor = (ms: number): void => {
      restMs = ms;
    };
    try {
      return await withDeadline(CALL_TIMEOUT_MS, (signal) => call({ signal, restFor }));
    } finally {
      await reserve(clock.now() + restMs, lapsesAt);
    }
  };
}
