import type { Compilable, CompiledQuery } from 'kysely';
import type { Sql } from './db.ts';

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * Builds a hot query once instead of on every call. `build` is given stand-ins for the arguments,
 * so it may pass them to the query but not look at them.
 */
export function prepare<Args extends Record<string, string | number>, Row>(
  build: (sql: Sql, args: Args) => Compilable<Row>,
): (sql: Sql, args: Args) => Promise<Row[]> {
  const standIns = new Proxy({}, { get: (_, name: string) => new Placeholder(name) }) as Args;
  const byDatabase = new WeakMap<object, CompiledQuery<Row>>();
  return async (sql, args) => {
    const { adapter } = sql.getExecutor();
    const query = byDatabase.get(adapter) ?? build(sql, standIns).compile();
    byDatabase.set(adapter, query);
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? args[value.name] : value));
    return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
