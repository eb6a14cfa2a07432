import {
  CLOSE_TOKEN_REFUSED,
  HEARTBEAT_INTERVAL_MS,
  RealtimeEvent,
  SOCKET_HEARTBEAT,
  SOCKET_PATH,
  SOCKET_READY,
} from '../../../contract/realtime.ts';
import { readJson } from '../../runtime/local.ts';
import type { Identity } from '../identity/port.ts';
import type { Realtime, RealtimeListener } from './port.ts';

const GREETING_WAIT_MS = 12_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

interface Ending {
  wasReady: boolean;
  wasRefused: boolean;
}

/** One socket, from opening to its end. Silence counts as an end, since a dead link may never close. */
function runSocket(url: string, token: string, signal: AbortSignal, listener: RealtimeListener): Promise<Ending> {
  return new Promise((resolve) => {
    const socket = new WebSocket(url);
    let wasReady = false;
    let silence = setTimeout(end, GREETING_WAIT_MS);

    function end(event?: Event): void {
      clearTimeout(silence);
      signal.removeEventListener('abort', end);
      socket.onmessage = null;
      socket.close();
      resolve({ wasReady, wasRefused: event instanceof CloseEvent && event.code === CLOSE_TOKEN_REFUSED });
    }

    signal.addEventListener('abort', end);
    socket.onclose = end;
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      clearTimeout(silence);
      silence = setTimeout(end, HEARTBEAT_INTERVAL_MS + GREETING_WAIT_MS);
      const event = readJson(data, RealtimeEvent);
      if (event?.type === SOCKET_READY) {
        wasReady = true;
        listener.onConnected();
      } else if (event && event.type !== SOCKET_HEARTBEAT) {
        listener.onEvent(event);
      }
    };
  });
}

export function createWebSocketRealtime(serverUrl: string, identity: Identity): Realtime {
  const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  return {
    connect(signal, listener) {
      let hurry = (): void => undefined;

      async function stayConnected(): Promise<void> {
        let refused: string | undefined;
        for (let failures = 0; !signal.aborted; failures++) {
          const token = await identity.getToken(refused).catch(() => undefined);
          if (token && !signal.aborted) {
            const { wasReady, wasRefused } = await runSocket(url, token, signal, listener);
            // A token that expired during a long sleep says nothing about the network.
            if (wasReady || (wasRefused && !refused)) failures = 0;
            refused = wasRefused ? token : undefined;
          }
          listener.onLost();
          // Spread out, so that a restarted server is not met by everyone at once.
          const waitMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * Math.random();
          await new Promise<void>((resolve) => {
            hurry = resolve;
            setTimeout(resolve, waitMs);
          });
        }
      }

      void stayConnected();
      return { hurry: () => hurry() };
    },
  };
}
