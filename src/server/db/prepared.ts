import { type Compilable, CompiledQuery, PostgresAdapter, sql as raw } from 'kysely';
import { batched } from './batched.ts';
import type { Sql } from './db.ts';
import { rowMaker } from './rows.ts';

/** Text and whole numbers. */
type Arguments = Record<string, string | number>;
type Build<Args, Row> = (sql: Sql, args: Args) => Compilable<Row>;
type Select<Args, Row> = (sql: Sql, args: Args) => Promise<Row[]>;

type Packed<Row> = { text: string; toRow: (values: unknown[]) => Row };

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

function standInsFor<Args extends Arguments>(sample: Args, make: (name: string) => unknown): Args {
  return Object.fromEntries(Object.keys(sample).map((name) => [name, make(name)])) as Args;
}

function oneByOne<Args extends Arguments, Row>(build: Build<Args, Row>, on: Sql, sample: Args): Select<Args, Row> {
  const query = build(
    on,
    standInsFor(sample, (name) => new Placeholder(name)),
  ).compile();
  return async (sql, args) => {
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? args[value.name] : value));
    return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/**
 * Calls that arrive together share one round trip. Each one's rows come as one JSON value, which
 * PostgreSQL's driver reads much faster than the same rows field by field.
 */
function together<Args extends Arguments, Row>(build: Build<Args, Row>, on: Sql, sample: Args): Select<Args, Row> {
  const { sql: select, parameters } = build(
    on,
    standInsFor(sample, (name) => raw.id('call', name)),
  ).compile();
  const columns = Object.entries(sample).map(
    ([name, value]) => `"${name}" ${typeof value === 'string' ? 'text' : 'bigint'}`,
  );
  const calls = `rows from (json_to_recordset($${parameters.length + 1}) as (${columns})) with ordinality call`;
  const run = async <Result>(sql: Sql, text: string, args: readonly Args[]): Promise<Result[]> =>
    (await sql.executeQuery<Result>(CompiledQuery.raw(text, [...parameters, JSON.stringify(args)]))).rows;

  async function describe(sql: Sql): Promise<Packed<Row>> {
    const [blank] = await run<object>(
      sql,
      `select found.* from ${calls} left join lateral (${select}) found on false`,
      [sample],
    );
    const names = Object.keys(blank ?? {});
    const values = names.map((name) => `found."${name}"`);
    const packed = `select json_agg(json_build_array(${values})) from (${select}) found`;
    return { text: `select (${packed}) as found from ${calls} order by ordinality`, toRow: rowMaker(names) };
  }

  let packed: Packed<Row> | undefined;
  return batched(async (sql: Sql, args: readonly Args[]) => {
    packed ??= await describe(sql);
    const { text, toRow } = packed;
    return (await run<{ found: unknown[][] | null }>(sql, text, args)).map(({ found }) => found?.map(toRow) ?? []);
  });
}

/**
 * Builds a hot select once instead of on every call. `build` is given stand-ins for the arguments,
 * so it may pass them to the query but not look at them.
 */
export function prepare<Args extends Arguments, Row>(build: Build<Args, Row>): Select<Args, Row> {
  const byDatabase = new WeakMap<object, Select<Args, Row>>();
  return (sql, args) => {
    const { adapter } = sql.getExecutor();
    const select =
      byDatabase.get(adapter) ?? (adapter instanceof PostgresAdapter ? together : oneByOne)(build, sql, args);
    byDatabase.set(adapter, select);
    return select(sql, args);
  };
}
