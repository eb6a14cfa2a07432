import { EventEmitter } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Transaction } from './db.ts';
import type { Tables } from './tables.ts';
import { type IfOlder, settleSchema } from './versions.ts';

const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 5;
const CHECKPOINT_PAGES = 1000;
/** The log grows for as long as a backup runs, and is then cut back to this. */
const KEPT_LOG_BYTES = 16_000_000;

interface QueuedWrite {
  work: (tx: Transaction) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** `log` and `checkpointed` count pages. */
type Checkpoint = Record<'busy' | 'log' | 'checkpointed', number>;

interface Connection {
  database: Sqlite.Database;
  sql: Kysely<Tables>;
  run(statement: string): void;
  checkpoint(mode: 'noop' | 'passive' | 'truncate'): Checkpoint;
}

/** Reads rows as arrays and names their values here, which takes half as long as the driver's own objects. */
function prepareOn(database: Sqlite.Database, text: string): SqliteStatement {
  const statement = database.prepare<[readonly unknown[]], unknown[]>(text);
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  // A wide row that gained its fields one by one would become a hash table, which is slow to read and copy.
  function toRow(values: unknown[]): unknown {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index] as string] = values[index];
    return row;
  }
  function all(parameters: readonly unknown[]): unknown[] {
    const rows = statement.all(parameters);
    // Not only at first: a `*` widens when a table gains a column, as in a restore.
    if (rows[0] && rows[0].length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    return rows.map(toRow);
  }
  return {
    reader: true,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

function connect(file: string, pragmas: string[]): Connection {
  const database = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  for (const pragma of pragmas) database.pragma(pragma);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => prepareOn(database, text),
  });
  const prepare = (text: string): SqliteStatement => statements.memo(text);
  const dialect = new SqliteDialect({ database: { prepare, close: () => database.close() } });
  return {
    database,
    sql: new Kysely<Tables>({ dialect }),
    run: (statement) => prepare(statement).run([]),
    checkpoint: (mode) => prepare(`pragma wal_checkpoint(${mode})`).all([])[0] as Checkpoint,
  };
}

/** Waits for another process's write, such as a command's, without blocking the event loop. */
async function begin(writer: Connection): Promise<void> {
  for (const deadline = performance.now() + LOCK_WAIT_MS; ; await delay(LOCK_RETRY_MS)) {
    try {
      return writer.run('begin immediate');
    } catch (error) {
      const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!isBusy || performance.now() > deadline) throw error;
    }
  }
}

/** The writes share one sync to disk. Each has a savepoint, so that one's failure spares the rest. */
async function commitTogether(writer: Connection, writes: QueuedWrite[]): Promise<void> {
  const outcomes: (() => void)[] = [];
  try {
    await begin(writer);
    for (const { work, resolve, reject } of writes) {
      const effects: (() => void)[] = [];
      writer.run('savepoint work');
      try {
        const result = await work({ sql: writer.sql, afterCommit: (effect) => effects.push(effect) });
        outcomes.push(...effects, () => resolve(result));
      } catch (error) {
        // A full disk makes SQLite roll back the whole transaction by itself.
        if (!writer.database.inTransaction) throw error;
        writer.run('rollback to work');
        outcomes.push(() => reject(error));
      }
      writer.run('release work');
    }
    writer.run('commit');
  } catch (error) {
    if (writer.database.inTransaction) writer.run('rollback');
    for (const { reject } of writes) reject(error);
    return;
  }
  for (const outcome of outcomes) outcome();
}

/** SQLite would do this inside a commit, while its writers wait for their answers. */
function checkpointIfDue({ checkpoint }: Connection): void {
  try {
    const { log, checkpointed } = checkpoint('noop');
    if (log - checkpointed >= CHECKPOINT_PAGES) checkpoint('passive');
  } catch {
    // As on a full disk. The log keeps what was written, and the next commit tries again.
  }
}

export async function openSqlite(file: string, ifOlder: IfOlder): Promise<Db> {
  closeSync(openSync(file, 'a', 0o600));
  const writer = connect(file, ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']);
  // Kysely runs SQLite migrations bare. The transaction makes them whole, and one process's alone.
  writer.run('begin immediate');
  const schema = await settleSchema(writer.sql, 'sqlite', ifOlder).catch((error: unknown) => {
    writer.database.close();
    throw error;
  });
  writer.run('commit');
  writer.database.pragma('busy_timeout = 0');
  writer.database.pragma('wal_autocheckpoint = 0');
  writer.database.pragma(`journal_size_limit = ${KEPT_LOG_BYTES}`);
  // In KiB. A write touches few pages, and the operating system caches the file too.
  writer.database.pragma('cache_size = -2000');
  const reader = connect(file, ['query_only = ON']);

  const events = new EventEmitter();
  const queue: QueuedWrite[] = [];
  let draining: Promise<void> | undefined;

  async function drain(): Promise<void> {
    await nextTurn();
    do {
      await commitTogether(writer, queue.splice(0));
      await nextTurn();
      checkpointIfDue(writer);
    } while (queue.length > 0);
    draining = undefined;
  }

  return {
    dialect: 'sqlite',
    ...schema,
    sql: reader.sql,
    write: <Result>(work: (tx: Transaction) => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        queue.push({ work, resolve: (result) => resolve(result as Result), reject });
        draining ??= drain();
      }),
    async openSnapshot() {
      const { sql, run, database } = connect(file, ['query_only = ON']);
      run('begin');
      return { sql, close: async () => void database.close() };
    },
    bus: { send: (topic, message) => events.emit(topic, message), listen: (topic, on) => events.on(topic, on) },
    async scrub() {
      while (draining) await draining;
      if (writer.checkpoint('truncate').busy) throw new Error('Another process is using the write-ahead log');
    },
    async close() {
      await draining;
      reader.database.close();
      writer.database.close();
    },
  };
}
