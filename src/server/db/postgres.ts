import { CompiledQuery, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Log } from '../log.ts';
import type { Db, Transaction } from './db.ts';
import { openPostgresBus } from './postgres-bus.ts';
import type { Tables } from './tables.ts';
import { type IfOlder, settleSchema } from './versions.ts';

const DEADLOCK = '40P01';
/** Otherwise a server that vanishes in mid-write keeps its locks for hours, and the others queue up behind them. */
const ABANDONED_AFTER_MS = 30_000;
const MAX_ATTEMPTS = 3;
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_LENGTH = 4000;

function createPool(connectionString: string, log: Log): pg.Pool {
  const types = new pg.TypeOverrides();
  // Times and counts fit a double, and SQLite returns them as numbers too.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    async onConnect(client) {
      // A connection that drops while in use fails its query, which is where it is reported.
      client.on('error', () => undefined);
      // The planner takes any batch of calls for a hundred, and could compile it for longer than it runs.
      await client.query('set jit = off');
    },
  });
  pool.on('error', (error) => log.warn({ err: error }, 'idle database connection lost'));
  return pool;
}

/** Names each statement, so that a connection parses and plans it once. */
function preparing(pool: pg.Pool): PostgresDialect {
  const names = new Map<string, string>();
  function nameOf(text: string): string | undefined {
    const hasRoom = names.size < MAX_PREPARED_STATEMENTS && text.length < MAX_PREPARED_LENGTH;
    if (hasRoom && !names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  }
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    return { query: query as PostgresPoolClient['query'], release: () => client.release() };
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}

async function transact<Result>(db: Kysely<Tables>, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const effects: (() => void)[] = [];
    try {
      const result = await db
        .transaction()
        .execute((sql) => work({ sql, afterCommit: (effect) => effects.push(effect) }));
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === DEADLOCK) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

export async function openPostgres(connectionString: string, log: Log, ifOlder: IfOlder): Promise<Db> {
  const pool = createPool(connectionString, log);
  const sql = new Kysely<Tables>({ dialect: preparing(pool) });
  const schema = await settleSchema(sql, 'postgres', ifOlder).catch(async (error: unknown) => {
    await sql.destroy();
    throw error;
  });
  const bus = await openPostgresBus(connectionString, pool, log);

  return {
    dialect: 'postgres',
    ...schema,
    sql,
    bus,
    write: (work) => transact(sql, work),
    async openSnapshot() {
      const snapshot = await sql.startTransaction().setIsolationLevel('repeatable read').execute();
      // It locks no row, and waits while a backup is written.
      await snapshot.executeQuery(CompiledQuery.raw('set local idle_in_transaction_session_timeout = 0'));
      return { sql: snapshot, close: () => snapshot.rollback().execute() };
    },
    // Its autovacuum reclaims them.
    scrub: async () => undefined,
    async close() {
      await bus.close();
      await sql.destroy();
    },
  };
}
