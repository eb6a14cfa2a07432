import { type WebSocket, WebSocketServer } from 'ws';
import { Problem } from '../../../contract/problem.ts';
import {
  CLOSE_TOKEN_REFUSED,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_HEARTBEAT,
  SOCKET_READY,
  SocketHello,
} from '../../../contract/realtime.ts';
import type { Clock } from '../../clock.ts';
import { BUS_GAP, type Bus } from '../../db/db.ts';
import { type Authenticate, type BuiltInRealtime, EVERYONE, type Recipients } from './port.ts';

const MAX_FRAME_BYTES = 8192;
const HELLO_WAIT_MS = 10_000;
/** A reader this far behind is dropped. It catches up by fetching. */
const MAX_UNSENT_BYTES = 1_000_000;
/** One more replaces the oldest. */
const MAX_SOCKETS_PER_USER = 20;
const CLOSE_TRY_AGAIN = 1013;

interface Connection {
  socket: WebSocket;
  sessionId: string;
  expiresAt: number;
  hasAnswered: boolean;
}

function toFrame(type: string, data: unknown = null): string {
  return JSON.stringify({ type, data });
}

export function createWebSocketRealtime(bus: Bus, clock: Clock): BuiltInRealtime {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const connections = new Map<string, Set<Connection>>();
  /** For each hello that is being checked, the users who were disconnected meanwhile. */
  const greetings = new Set<Set<string>>();

  function send({ socket, expiresAt }: Connection, frame: string): void {
    if (expiresAt <= clock.now()) socket.close(CLOSE_TOKEN_REFUSED);
    else if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(frame);
  }

  function beat(connection: Connection): void {
    if (!connection.hasAnswered) connection.socket.terminate();
    connection.hasAnswered = false;
    connection.socket.ping();
    send(connection, toFrame(SOCKET_HEARTBEAT));
  }

  /** A sign-out may land between the reading of a session and the joining of its socket. */
  async function admit(token: string, authenticate: Authenticate): ReturnType<Authenticate> {
    const disconnected = new Set<string>();
    greetings.add(disconnected);
    const caller = await authenticate(token).finally(() => greetings.delete(disconnected));
    return disconnected.has(caller.user.id) ? admit(token, authenticate) : caller;
  }

  async function greet(socket: WebSocket, hello: string, authenticate: Authenticate): Promise<void> {
    const { user, sessionId, expiresAt } = await admit(SocketHello.parse(JSON.parse(hello)).token, authenticate);
    if (socket.readyState !== socket.OPEN) return;
    const connection = { socket, sessionId, expiresAt, hasAnswered: true };
    const own = connections.get(user.id) ?? new Set();
    connections.set(user.id, own.add(connection));
    for (const oldest of [...own].slice(0, -MAX_SOCKETS_PER_USER)) oldest.socket.terminate();
    socket.on('pong', () => {
      connection.hasAnswered = true;
    });
    // A timer each, since ten thousand beats at once would hold up every chat.
    const heartbeat = setInterval(beat, HEARTBEAT_INTERVAL_MS, connection).unref();
    socket.on('close', () => {
      clearInterval(heartbeat);
      own.delete(connection);
      if (own.size === 0) connections.delete(user.id);
    });
    send(connection, toFrame(SOCKET_READY));
  }

  bus.listen<[Recipients, string]>('event', ([to, frame]) => {
    for (const userId of to.includes(EVERYONE) ? connections.keys() : to) {
      for (const connection of connections.get(userId ?? '') ?? []) send(connection, frame);
    }
  });
  bus.listen<{ userId: string; sessionId?: string }>('disconnect', ({ userId, sessionId }) => {
    for (const disconnected of greetings) disconnected.add(userId);
    for (const each of connections.get(userId) ?? []) {
      if (!sessionId || each.sessionId === sessionId) each.socket.close(CLOSE_TOKEN_REFUSED);
    }
  });
  bus.listen(BUS_GAP, () => {
    for (const socket of server.clients) socket.close(CLOSE_TRY_AGAIN);
  });

  const signal: BuiltInRealtime['signal'] = (to, kind, data) => bus.send('event', [to, toFrame(kind.type, data)]);

  return {
    kind: 'built-in',
    signal,
    publish: async (tx, to, kind, data) => tx.afterCommit(() => signal(to, kind, data)),
    disconnect: async (tx, userId, sessionId) => tx.afterCommit(() => bus.send('disconnect', { userId, sessionId })),
    accept(request, stream, head, authenticate) {
      server.handleUpgrade(request, stream, head, (socket) => {
        const silence = setTimeout(() => socket.terminate(), HELLO_WAIT_MS).unref();
        socket.on('error', () => socket.terminate());
        // Each is answered, whether or not the answers are read.
        socket.on('ping', () => socket.bufferedAmount > MAX_UNSENT_BYTES && socket.terminate());
        socket.once('message', (hello) => {
          clearTimeout(silence);
          greet(socket, String(hello), authenticate).catch((error: unknown) =>
            socket.close(error instanceof Problem && error.status === 401 ? CLOSE_TOKEN_REFUSED : CLOSE_TRY_AGAIN),
          );
        });
      });
    },
    close() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
