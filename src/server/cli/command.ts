import type { Command } from 'commander';
import type { Context } from '../context.ts';
import { closeContext, openContext, type Server } from '../create.ts';
import { withRelayedEvents } from '../jobs/relay.ts';
import { readSettings, type Settings } from '../settings.ts';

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

export async function withContext(options: DataOptions, work: (ctx: Context) => Promise<void>): Promise<void> {
  const ctx = await openContext(settingsFrom(options));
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

export function closeOnSignal(server: Server): void {
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit()));
}
