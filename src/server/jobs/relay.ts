import * as z from 'zod';
import { eventKind } from '../../contract/realtime.ts';
import type { Context } from '../context.ts';
import { defineJob } from './jobs.ts';

const Publish = z.object({ to: z.array(z.string().nullable()).readonly(), type: z.string(), data: z.unknown() });
const Disconnect = z.object({ userId: z.string(), sessionId: z.string().optional() });

export const relayEvent = defineJob({
  kind: 'relay-event',
  payload: z.union([Publish, Disconnect]),
  run: ({ db, realtime }, call) =>
    db.write((tx) =>
      'to' in call
        ? realtime.publish(tx, call.to, eventKind(call.type, z.unknown()), call.data)
        : realtime.disconnect(tx, call.userId, call.sessionId),
    ),
});

/** SQLite has no bus between processes, so a command leaves its events for the server to announce. */
export function withRelayedEvents(ctx: Context): Context {
  if (ctx.db.dialect !== 'sqlite' || ctx.realtime.kind === 'hosted') return ctx;
  const publish: Context['realtime']['publish'] = (tx, to, { type }, data) =>
    ctx.jobs.add(tx, relayEvent, { to, type, data });
  const disconnect: Context['realtime']['disconnect'] = (tx, userId, sessionId) =>
    ctx.jobs.add(tx, relayEvent, { userId, sessionId });
  return { ...ctx, realtime: { ...ctx.realtime, publish, disconnect } };
}
