import type { Command } from 'commander';
import { SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { closeContext, openContext, type Server } from '../create.ts';
import { placeOfDatabase } from '../db/open.ts';
import type { IfOlder } from '../db/versions.ts';
import { withRelayedEvents } from '../jobs/relay.ts';
import { readSettings, type Settings } from '../settings.ts';

const GRACE_MS = 20 * SECOND_MS;
const EXIT_BY_MS = 28 * SECOND_MS;

export interface DataOptions {
  data?: string;
}

export interface ResultOptions extends DataOptions {
  json?: boolean;
}

export function addCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .option('--data <dir>', 'the data folder (default: DATA_DIR, or ./data)');
}

export function addResultCommand(parent: Command, usage: string, description: string): Command {
  return addCommand(parent, usage, description).option('--json', 'print the record alone, as JSON');
}

/** A flag wins over its environment variable. */
export function settingsFrom(
  { data, port, host }: DataOptions & { port?: string; host?: string },
  environment: Record<string, string | undefined> = process.env,
): Settings {
  const { DATA_DIR, PORT, HOST } = environment;
  return readSettings({ ...environment, DATA_DIR: data ?? DATA_DIR, PORT: port ?? PORT, HOST: host ?? HOST });
}

/** A mistyped folder or a missing setting would otherwise pass for an empty deployment. */
export function sayIfNew({ db, settings }: Context): void {
  if (db.isNew) console.error(`Created a new database at ${placeOfDatabase(settings)}.`);
}

export async function withContext(
  options: DataOptions,
  work: (ctx: Context) => Promise<void>,
  ifOlder: IfOlder = 'refuse',
): Promise<void> {
  const ctx = await openContext(settingsFrom(options), { ifOlder });
  sayIfNew(ctx);
  await work(withRelayedEvents(ctx)).finally(() => closeContext(ctx));
}

/** People's own text must not steer the terminal. */
function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

export function printResult({ json }: ResultOptions, record: unknown, lines: string[]): void {
  console.log(json ? JSON.stringify(record) : lines.map(printable).join('\n'));
}

export function toTable(rows: string[][]): string[] {
  const widths = (rows[0] ?? []).map((_, column) =>
    rows.reduce((most, row) => Math.max(most, row[column]?.length ?? 0), 0),
  );
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

/** A second signal ends the process at once. */
export function closeOnSignal(server: Server): void {
  const signals = ['SIGINT', 'SIGTERM'];
  function stop(): void {
    for (const signal of signals) process.off(signal, stop);
    server.ctx.log.info('stopping');
    // A database that does not answer must not keep it alive. Jobs that are cut off run again.
    setTimeout(() => process.exit(1), EXIT_BY_MS).unref();
    void server.close(GRACE_MS).then(() => process.exit());
  }
  for (const signal of signals) process.on(signal, stop);
}
