import { resolve } from 'node:path';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { reasonOf, SetupError } from '../setup-error.ts';
import { DAMAGE_ADVICE, isDamage } from './damage.ts';
import type { Db } from './db.ts';
import type { IfOlder } from './versions.ts';

export const sqliteFileOf = ({ DATA_DIR }: Settings): string => resolve(DATA_DIR, 'travel-assistant.sqlite');

/** Where the database is, without the password that its address may hold. */
export function placeOfDatabase(settings: Settings): string {
  return settings.DATABASE_URL ? 'DATABASE_URL' : sqliteFileOf(settings);
}

export async function openDatabase(settings: Settings, log: Log, ifOlder: IfOlder = 'refuse'): Promise<Db> {
  try {
    if (settings.DATABASE_URL)
      return await (await import('./postgres.ts')).openPostgres(settings.DATABASE_URL, log, ifOlder);
    return await (await import('./sqlite.ts')).openSqlite(sqliteFileOf(settings), ifOlder);
  } catch (error) {
    const advice = isDamage(error) ? ` ${DAMAGE_ADVICE}` : '';
    throw new SetupError(`Cannot open the database at ${placeOfDatabase(settings)}: ${reasonOf(error)}.${advice}`);
  }
}
