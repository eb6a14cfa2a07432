import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import * as z from 'zod';
import { POLL_INTERVAL_MS } from '../../../contract/realtime.ts';
import type { Db, Transaction } from '../../db/db.ts';
import type { Tables } from '../../db/tables.ts';
import { defineJob, type Job, type Jobs } from '../../jobs/jobs.ts';
import type { TwilioApi, TwilioMessage } from './twilio-api.ts';
import { toHint } from './twilio-messages.ts';

/** A longer backlog is replaced by one hint, since fetching is quicker by then. */
const MAX_UNSENT = 20;
/** Twilio allows 30 writes a second to a conversation. */
const WRITE_GAP_MS = 40;

type ChannelRow = Tables['channels'];
type Unsent = TwilioMessage & { id: string };

export interface Channels {
  job: Job;
  /** Twilio comes to have these members, and only then gets the message. No members ends the conversation. */
  update(tx: Transaction, id: string, members: string[], message?: TwilioMessage): Promise<void>;
}

const unsentOf = (row: ChannelRow): Unsent[] => JSON.parse(row.unsent);

function lock({ sql }: Transaction, id: string): Promise<ChannelRow | undefined> {
  return sql.updateTable('channels').set({ id }).where('id', '=', id).returningAll().executeTakeFirst();
}

async function save({ sql }: Transaction, row: ChannelRow): Promise<void> {
  await sql
    .insertInto('channels')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
}

/** A channel has one job at a time, so that a late call can never let someone back in or pass a message to them. */
export function createChannels(api: Pick<TwilioApi, 'setMembers' | 'post'>, db: Db, jobs: Jobs): Channels {
  /** Does one step, and returns how to record it in the row as it will be by then. */
  async function step(row: ChannelRow): Promise<(later: ChannelRow) => Partial<ChannelRow>> {
    const [next] = unsentOf(row);
    if (row.confirmedMembers !== row.members || !next) {
      await api.setMembers(row.id, JSON.parse(row.members));
      return (later) => ({ confirmedMembers: later.members === row.members ? row.members : null });
    }
    const [exists] = await Promise.all([api.post(row.id, next), delay(WRITE_GAP_MS)]);
    if (!exists) return () => ({ confirmedMembers: null });
    return (later) => ({ unsent: JSON.stringify(unsentOf(later).filter(({ id }) => id !== next.id)) });
  }

  /** Resolves with the row while there is more to do. */
  async function record(tx: Transaction, row: ChannelRow): Promise<ChannelRow | undefined> {
    const isDone = row.confirmedMembers === row.members && row.unsent === '[]';
    if (isDone && row.members === '[]') await tx.sql.deleteFrom('channels').where('id', '=', row.id).execute();
    else await save(tx, { ...row, runId: isDone ? null : row.runId });
    return isDone ? undefined : row;
  }

  const job = defineJob({
    kind: 'twilio-channel',
    payload: z.object({ id: z.string(), runId: z.string() }),
    longestWaitMs: POLL_INTERVAL_MS,
    async run(_ctx, mine) {
      let row = await db.sql
        .selectFrom('channels')
        .selectAll()
        .where((each) => each.and(mine))
        .executeTakeFirst();
      while (row) {
        const changesTo = await step(row);
        row = await db.write(async (tx) => {
          const later = await lock(tx, mine.id);
          return later && record(tx, { ...later, ...changesTo(later) });
        });
      }
    },
  });

  return {
    job,
    async update(tx, id, identities, message) {
      const before = await lock(tx, id);
      if (!before && identities.length === 0) return;
      const members = JSON.stringify(identities.toSorted());
      const waiting = before ? unsentOf(before) : [];
      const added = message && waiting.length >= MAX_UNSENT ? toHint(message.attributes.event) : message;
      const unsent = [...(added === message ? waiting : []), ...(added ? [{ ...added, id: randomUUID() }] : [])];
      const runId = before?.runId ?? randomUUID();
      const confirmedMembers = before?.members === members ? before.confirmedMembers : null;
      await save(tx, {
        id,
        members,
        confirmedMembers,
        runId,
        unsent: JSON.stringify(identities.length > 0 ? unsent : []),
      });
      if (!before?.runId) await jobs.add(tx, job, { id, runId });
    },
  };
}
