import { type EventKind, POLL_INTERVAL_MS } from '../../contract/realtime.ts';
import type { Realtime } from '../ports/realtime/port.ts';
import { createStore, type Store } from './store.ts';

/** Even a working connection can lose its last event, so it is checked now and then. */
const POLLS_SKIPPED_WHILE_CONNECTED = 3;

export interface Live {
  isConnected: Store<boolean>;
  on<Data>(kind: EventKind<Data>, listener: (data: Data) => void): () => void;
  /** Called whenever events may have been missed: on connecting, on waking, and by the poll. */
  onCatchUp(listener: () => void): () => void;
  /** Has them all called now. */
  catchUp(): void;
  signalTyping(conversationId: string): void;
}

export function createLive(realtime: Realtime, isOnline: Store<boolean>, signal: AbortSignal): Live {
  const events = new EventTarget();
  const isConnected = createStore(false);
  const catchUp = (): void => void events.dispatchEvent(new Event('catch-up'));

  function listen(type: string, listener: (event: Event) => void): () => void {
    events.addEventListener(type, listener, { signal });
    return () => events.removeEventListener(type, listener);
  }

  const link = realtime.connect(signal, {
    onEvent: ({ type, data }) => events.dispatchEvent(new CustomEvent(`event ${type}`, { detail: data })),
    onMissed: catchUp,
    onConnected() {
      isConnected.set(true);
      catchUp();
    },
    onLost: () => isConnected.set(false),
  });

  function wake(): void {
    link.hurry();
    catchUp();
  }

  let polls = 0;
  const poll = setInterval(() => {
    if (realtime.isRelayed || !isConnected.get() || ++polls % (POLLS_SKIPPED_WHILE_CONNECTED + 1) === 0) catchUp();
  }, POLL_INTERVAL_MS);
  const stopWatching = isOnline.subscribe(() => isOnline.get() && wake());
  document.addEventListener('visibilitychange', () => document.hidden || wake(), { signal });
  signal.addEventListener('abort', () => {
    clearInterval(poll);
    stopWatching();
  });

  return {
    isConnected,
    catchUp,
    signalTyping: link.signalTyping,
    on: (kind, listener) =>
      listen(`event ${kind.type}`, (event) => {
        const parsed = kind.data.safeParse((event as CustomEvent).detail);
        if (parsed.success) listener(parsed.data);
        else catchUp();
      }),
    onCatchUp: (listener) => listen('catch-up', listener),
  };
}
