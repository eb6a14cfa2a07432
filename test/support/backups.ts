import { sortBy } from 'es-toolkit';
import { runCommand } from './cli.ts';

/** Rows that a running server changes by itself. */
const RESTLESS = ['jobs', 'fileHolds'];

/** Runs a command on the same deployment as `world`. */
export function commandOn(world, ...args) {
  const { DATA_DIR, DATABASE_URL } = world.ctx.settings;
  return runCommand(args, { DATA_DIR, DATABASE_URL });
}

/** Every table's rows, by the database's own list of tables. */
export async function contentsOf({ db }, leftOut = RESTLESS) {
  const names = (await db.sql.introspection.getTables()).map(({ name }) => name);
  const contents = {};
  for (const name of names.filter((each) => !leftOut.includes(each))) {
    const rows = await db.sql.selectFrom(name).selectAll().execute();
    contents[name] = sortBy(rows, [(row) => JSON.stringify(row)]);
  }
  return contents;
}
