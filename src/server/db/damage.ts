import { existsSync, renameSync, rmSync } from 'node:fs';
import type { Database } from 'better-sqlite3';
import { reasonOf } from '../setup-error.ts';

export const DAMAGE_ADVICE =
  'Stop the server, and load a backup with restore --force, which keeps the damaged file aside.';

/** SQLite's file, its log and the log's index belong together. */
const ENDINGS = ['', '-wal', '-shm'];

export function isDamage(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /^SQLITE_(CORRUPT|NOTADB)/.test(String(error.code));
}

/** Reads every page of a SQLite file, and changes none. Gives the first fault, if there is one. */
export async function findDamage(file: string): Promise<string | undefined> {
  if (!existsSync(file)) return undefined;
  const { default: Sqlite } = await import('better-sqlite3');
  let database: Database | undefined;
  try {
    database = new Sqlite(file, { readonly: true });
    const finding = String(database.pragma('integrity_check(1)', { simple: true }));
    return finding === 'ok' ? undefined : finding.replace(/^\*.*\n/, '');
  } catch (error) {
    // Any other cause, such as a file that may not be read, is reported when the database is opened.
    return isDamage(error) ? reasonOf(error) : undefined;
  } finally {
    database?.close();
  }
}

/** Moves a SQLite database that nothing has open, over any that has the new name. */
export function moveSqlite(from: string, to: string): void {
  for (const ending of ENDINGS) {
    rmSync(to + ending, { force: true });
    if (existsSync(from + ending)) renameSync(from + ending, to + ending);
  }
}
