import type { RealtimeEvent } from '../../../contract/realtime.ts';

export interface RealtimeListener {
  onEvent(event: RealtimeEvent): void;
  /** Something has changed, and only a fetch can tell what. */
  onMissed(): void;
  /** Called after every reconnection too. */
  onConnected(): void;
  onLost(): void;
}

export interface Link {
  /** Skips the wait before the next try. */
  hurry(): void;
  /** Tells the other side of a chat. It may be lost. */
  signalTyping(conversationId: string): void;
}

export interface Realtime {
  /** Events come through a provider, so a working connection does not show that the server can send any. */
  isRelayed?: boolean;
  /** Keeps reconnecting until `signal` is aborted. */
  connect(signal: AbortSignal, listener: RealtimeListener): Link;
}
