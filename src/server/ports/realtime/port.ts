import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { EventKind } from '../../../contract/realtime.ts';
import type { Transaction } from '../../db/db.ts';

export type Authenticate = (token: string) => Promise<{ user: { id: string }; sessionId: string; expiresAt: number }>;
export type Recipients = readonly (string | null)[];
/** A recipient for what any user may know. A provider has no such address, and drops it. */
export const EVERYONE = '*';

/** The record that an event is about, for a provider that keeps a conversation for each. Its row must be locked. */
export interface Channel {
  id: string;
  /** Who takes part after this write. Nobody does once it has ended. */
  members: Recipients;
  /** The provider is told only that something has changed, as it is for an event with no channel. */
  isConfidential: boolean;
}

interface AnyRealtime {
  /** Announces a write to the given users once it has committed. */
  publish<Data>(tx: Transaction, to: Recipients, kind: EventKind<Data>, data: Data, channel?: Channel): Promise<void>;
  /** For what is never stored, such as typing. */
  signal<Data>(to: Recipients, kind: EventKind<Data>, data: Data): void;
  /** Makes the user's devices, or the one with that session, show a token again. */
  disconnect(tx: Transaction, userId: string, sessionId?: string): Promise<void>;
  close(): void;
}

/** Devices connect to this server. */
export interface BuiltInRealtime extends AnyRealtime {
  kind: 'built-in';
  accept(request: IncomingMessage, socket: Duplex, head: Buffer, authenticate: Authenticate): void;
}

/** Devices connect to a provider. */
export interface HostedRealtime extends AnyRealtime {
  kind: 'hosted';
  issueToken(userId: string): Promise<string>;
  /** Removes a deleted account from the provider. */
  forget(tx: Transaction, userId: string): Promise<void>;
}

/** Only delivers: a client that misses an event finds the change when it next fetches. */
export type Realtime = BuiltInRealtime | HostedRealtime;
