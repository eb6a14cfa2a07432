import { type Compilable, type CompiledQuery, PostgresAdapter } from 'kysely';
import type { Sql } from './db.ts';

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/** PostgreSQL's driver reads one JSON value much faster than the same rows field by field. */
function compile(select: Compilable, isPacked: boolean): CompiledQuery {
  const query = select.compile();
  return isPacked ? { ...query, sql: `select json_agg(found) as packed from (${query.sql}) found` } : query;
}

/**
 * Builds a hot select once instead of on every call. `build` is given stand-ins for the arguments,
 * so it may pass them to the query but not look at them.
 */
export function prepare<Args extends Record<string, string | number>, Row>(
  build: (sql: Sql, args: Args) => Compilable<Row>,
): (sql: Sql, args: Args) => Promise<Row[]> {
  const standIns = new Proxy({}, { get: (_, name: string) => new Placeholder(name) }) as Args;
  const byDatabase = new WeakMap<object, CompiledQuery>();
  return async (sql, args) => {
    const { adapter } = sql.getExecutor();
    const isPacked = adapter instanceof PostgresAdapter;
    const query = byDatabase.get(adapter) ?? compile(build(sql, standIns), isPacked);
    byDatabase.set(adapter, query);
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? args[value.name] : value));
    const { rows } = await sql.executeQuery<Row & { packed: Row[] | null }>({ ...query, parameters });
    return isPacked ? (rows[0]?.packed ?? []) : rows;
  };
}
