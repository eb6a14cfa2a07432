import { chatApi } from '../../../contract/chat.ts';
import type { Api } from '../../../contract/client.ts';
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
import { type Ending, stayConnected } from './reconnect.ts';

const GREETING_WAIT_MS = 12_000;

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

export function createWebSocketRealtime(serverUrl: string, api: Api, identity: Pick<Identity, 'getToken'>): Realtime {
  const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  return {
    connect(signal, listener) {
      let token: string | undefined;
      const hurry = stayConnected(signal, listener.onLost, async (refusals) => {
        token = await identity.getToken(refusals > 0 ? token : undefined);
        if (!token || signal.aborted) return { wasReady: false, wasRefused: false };
        return runSocket(url, token, signal, listener);
      });
      return { hurry, signalTyping: (id) => void api(chatApi.typing, { params: { id } }).catch(() => undefined) };
    },
  };
}
