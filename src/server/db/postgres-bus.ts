import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log.ts';
import { BUS_GAP, type Bus } from './db.ts';

const CHANNEL = 'travel_assistant';
/** A notification holds less than 8,000 bytes. */
const PIECE_LENGTH = 7800;
const GATHER_MS = 2;
const RECONNECT_MS = 1000;

type Envelope = [topic: string, message: unknown];

/** PostgreSQL delivers one statement's notifications together and in order, and drops equal ones. */
function toPieces(sender: string, envelopes: Envelope[]): string[] {
  const text = Buffer.from(JSON.stringify(envelopes)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  return Array.from(
    { length: count },
    (_, index) => `${sender} ${count - index - 1} ${text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)}`,
  );
}

export async function openPostgresBus(
  connectionString: string,
  pool: pg.Pool,
  log: Log,
): Promise<Bus & { close(): Promise<void> }> {
  const self = randomUUID();
  const events = new EventEmitter();
  const outgoing: Envelope[] = [];
  let flushing: Promise<void> | undefined;
  let listener: pg.Client;
  let isClosed = false;

  async function listen(): Promise<void> {
    let text = '';
    listener = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    listener.on('error', (error) => log.warn({ err: error }, 'lost the notifications of other servers'));
    listener.on('notification', ({ payload = '' }) => {
      const [sender, remaining, piece] = payload.split(' ');
      if (sender === self) return;
      text += piece;
      if (remaining !== '0') return;
      const envelopes: Envelope[] = JSON.parse(Buffer.from(text, 'base64').toString());
      text = '';
      for (const [topic, message] of envelopes) events.emit(topic, message);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    listener.once('end', () => void relisten());
  }

  async function relisten(): Promise<void> {
    await delay(RECONNECT_MS, undefined, { ref: false });
    if (!isClosed) await listen().then(() => events.emit(BUS_GAP), relisten);
  }

  async function flush(): Promise<void> {
    do {
      await delay(GATHER_MS);
      await pool
        .query('select pg_notify($1, piece) from unnest($2::text[]) piece', [
          CHANNEL,
          toPieces(self, outgoing.splice(0)),
        ])
        .catch((error: unknown) => log.warn({ err: error }, 'could not notify other servers'));
    } while (outgoing.length > 0);
    flushing = undefined;
  }

  await listen();
  return {
    send(topic, message) {
      events.emit(topic, message);
      outgoing.push([topic, message]);
      flushing ??= flush();
    },
    listen: (topic, on) => events.on(topic, on),
    async close() {
      isClosed = true;
      await flushing;
      await listener.end();
    },
  };
}
