import * as z from 'zod';
import { eventKind } from '../../contract/realtime.ts';
import type { Context } from '../context.ts';
import { defineJob } from './jobs.ts';

export const relayEvent = defineJob({
  kind: 'relay-event',
  payload: z.object({ to: z.array(z.string().nullable()).readonly(), type: z.string(), data: z.unknown() }),
  run: ({ db, realtime }, { to, type, data }) =>
    db.write((tx) => realtime.publish(tx, to, eventKind(type, z.unknown()), data)),
});

/** SQLite has no bus between processes, so a command leaves its events for the server to announce. */
export function withRelayedEvents(ctx: Context): Context {
  if (ctx.db.dialect !== 'sqlite' || ctx.realtime.kind === 'hosted') return ctx;
  const publish: Context['realtime']['publish'] = (tx, to, { type }, data) =>
    ctx.jobs.add(tx, relayEvent, { to, type, data });
  return { ...ctx, realtime: { ...ctx.realtime, publish } };
}
