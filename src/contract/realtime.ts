import * as z from 'zod';
import { endpoint } from './endpoint.ts';

/**
 * A kind of push from the server. The server addresses each one to people by their current rows,
 * so there is nothing to subscribe to. Any push may be lost, repeated or late.
 */
export interface EventKind<Data> {
  readonly type: string;
  readonly data: z.ZodType<Data>;
  /** Ids and flags that any provider may carry, for an event that a fetch cannot stand in for. They must parse alone. */
  readonly openFields?: readonly string[];
}

export function eventKind<Data>(
  type: string,
  data: z.ZodType<Data>,
  openFields?: (keyof Data & string)[],
): EventKind<Data> {
  return { type, data, openFields };
}

export const RealtimeEvent = z.object({ type: z.string(), data: z.unknown() });
export type RealtimeEvent = z.infer<typeof RealtimeEvent>;

export const SOCKET_PATH = '/api/realtime';
/** The first frame from the client. A token in the address would end up in proxies' logs. */
export const SocketHello = z.object({ token: z.string() });
export const SOCKET_READY = 'ready';
/** Sent by the server at this interval, since a page cannot see WebSocket pings. */
export const SOCKET_HEARTBEAT = 'heartbeat';
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const CLOSE_TOKEN_REFUSED = 4401;
export const POLL_INTERVAL_MS = 15_000;

export const realtimeApi = {
  token: endpoint({
    method: 'POST',
    path: '/realtime/token',
    summary: 'Get a Twilio access token whose identity is one’s user id',
    access: 'user',
    reply: z.object({ token: z.string() }),
  }),
};
