import type { RealtimeEvent } from '../../../contract/realtime.ts';

export interface RealtimeListener {
  onEvent(event: RealtimeEvent): void;
  /** Called after every reconnection too. */
  onConnected(): void;
  onLost(): void;
}

export interface Realtime {
  /** Keeps reconnecting until `signal` is aborted. `hurry` skips the wait before the next try. */
  connect(signal: AbortSignal, listener: RealtimeListener): { hurry(): void };
}
