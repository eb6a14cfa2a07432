import type { Kysely, QueryCreator } from 'kysely';
import type { Tables } from './tables.ts';

/** Builds queries. Outside a transaction it sees committed rows only, and cannot write. */
export type Sql = QueryCreator<Tables> & Pick<Kysely<Tables>, 'executeQuery' | 'getExecutor'>;

export interface Transaction {
  sql: Sql;
  /** No listener may hear of a write that could still roll back. */
  afterCommit(effect: () => void): void;
}

/** Messages between all the servers on one database, this one included. One may be lost. */
export interface Bus {
  send(topic: string, message: unknown): void;
  listen<Message>(topic: string, listener: (message: Message) => void): void;
}

/** Sent on the bus when messages from other servers may have been missed. */
export const BUS_GAP = 'gap';

export interface Db {
  dialect: 'sqlite' | 'postgres';
  /** Whether this process made the database as it opened it. */
  isNew: boolean;
  /** Those that it had been through once it was open. */
  migrations: string[];
  sql: Sql;
  /**
   * Resolves once the work is on disk. Writers take turns on SQLite, so `work` awaits nothing but
   * its own queries. They run side by side on PostgreSQL, so it first updates the row that it
   * decides on, or lets a constraint decide. After a deadlock there, `work` runs again.
   */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Reads the database as it is at its first query, however long that goes on and whatever is written meanwhile. */
  openSnapshot(): Promise<{ sql: Sql; close(): Promise<void> }>;
  bus: Bus;
  /** Overwrites the copies of deleted rows that the database's own files still hold, where it can. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
