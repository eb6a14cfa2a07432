import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { EventKind } from '../../../contract/realtime.ts';
import type { Transaction } from '../../db/db.ts';

export type Authenticate = (token: string) => Promise<{ user: { id: string }; expiresAt: number }>;
export type Recipients = readonly (string | null)[];

/** Delivers, and stores nothing: a client that misses an event finds the change when it next fetches. */
export interface Realtime {
  /** Announces a write to the given users once it has committed. */
  publish<Data>(tx: Transaction, to: Recipients, kind: EventKind<Data>, data: Data): Promise<void>;
  /** For what is never stored, such as typing. */
  signal<Data>(to: Recipients, kind: EventKind<Data>, data: Data): void;
  /** Makes the user's devices show a token again. */
  disconnect(tx: Transaction, userId: string): void;
  accept(request: IncomingMessage, socket: Duplex, head: Buffer, authenticate: Authenticate): void;
  close(): void;
}
