import { mapValues } from 'es-toolkit';
import { type Compilable, CompiledQuery, PostgresAdapter, sql as raw } from 'kysely';
import { batched } from './batched.ts';
import type { Sql } from './db.ts';

/** Text and whole numbers. Every call gives the same names, with the same types. */
type Arguments = Record<string, string | number>;
type Build<Args, Row> = (sql: Sql, args: Args) => Compilable<Row>;
type Select<Args, Row> = (sql: Sql, args: Args) => Promise<Row[]>;

/** Compiles the select with a stand-in for each argument. */
type Template<Row> = (standIn: (name: string) => unknown) => CompiledQuery<Row>;

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/** SQLite has no round trip to save, so each call fills in the parameters and runs. */
function oneByOne<Row>(template: Template<Row>): Select<Arguments, Row> {
  const query = template((name) => new Placeholder(name));
  return async (sql, args) => {
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? args[value.name] : value));
    return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/**
 * On PostgreSQL, calls that arrive together share one round trip. Their arguments go as a table named `call`, and the
 * select runs once for each of its rows. Each call's rows come back as one JSON array, which the driver reads much
 * faster than the same rows field by field.
 */
function together<Row>(template: Template<Row>, first: Arguments): Select<Arguments, Row> {
  const { sql: select, parameters } = template((name) => raw.id('call', name));
  const types = Object.entries(first).map(
    ([name, value]) => `"${name}" ${typeof value === 'string' ? 'text' : 'bigint'}`,
  );
  const calls = `rows from (json_to_recordset($${parameters.length + 1}) as (${types})) with ordinality call`;

  const text = `select (select json_agg(found) from (${select}) found) as found from ${calls} order by ordinality`;

  return batched(async (sql: Sql, batch: readonly Arguments[]) => {
    const query = CompiledQuery.raw(text, [...parameters, JSON.stringify(batch)]);
    return (await sql.executeQuery<{ found: Row[] | null }>(query)).rows.map(({ found }) => found ?? []);
  });
}

/**
 * Builds a hot select once for each database instead of on every call. `build` is given stand-ins for the arguments,
 * so it may pass them to the query but not look at them.
 */
export function prepare<Args extends Arguments, Row>(build: Build<Args, Row>): Select<Args, Row> {
  const byDatabase = new WeakMap<object, Select<Arguments, Row>>();
  return (sql, args) => {
    const { adapter } = sql.getExecutor();
    let select = byDatabase.get(adapter);
    if (!select) {
      const template: Template<Row> = (standIn) =>
        build(sql, mapValues(args, (_, name) => standIn(String(name))) as Args).compile();
      select = adapter instanceof PostgresAdapter ? together(template, args) : oneByOne(template);
      byDatabase.set(adapter, select);
    }
    return select(sql, args);
  };
}
