import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import type { Context } from '../context.ts';
import { DAMAGE_ADVICE, findDamage, isDamage, moveSqlite } from '../db/damage.ts';
import { sqliteFileOf } from '../db/open.ts';
import { reasonOf, SetupError } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, settingsFrom, withContext } from './command.ts';
import { untilInterrupted } from './interrupt.ts';

type Options = ResultOptions & { force?: boolean };

/** All else that people make belongs to a region or an account. */
async function isEmpty({ db }: Context): Promise<boolean> {
  const [users, regions] = [db.sql.selectFrom('users').select('id'), db.sql.selectFrom('regions').select('id')];
  return !(await users.limit(1).executeTakeFirst()) && !(await regions.limit(1).executeTakeFirst());
}

function placeOf({ settings }: Context): string {
  return settings.DATABASE_URL ? 'The database at DATABASE_URL' : `The data folder ${settings.DATA_DIR}`;
}

function failing(action: string): (error: Error) => never {
  return (error) => {
    throw error instanceof SetupError || isDamage(error)
      ? error
      : new SetupError(`${action}: ${reasonOf(error.cause ?? error)}.`);
  };
}

async function backUpTo(ctx: Context, file: string, options: Options): Promise<void> {
  if (existsSync(file) && !options.force) throw new SetupError(`${file} exists. Add --force to replace it.`);
  if (await isEmpty(ctx)) throw new SetupError(`${placeOf(ctx)} holds no region and no account to back up.`);
  const { backUp } = await import('../backup/back-up.ts');
  const summary = await untilInterrupted((signal) => backUp(ctx, file, signal)).catch(
    failing(`Cannot back up to ${file}`),
  );
  const { rows, files, missingFiles } = summary;
  printResult(options, summary, [`Saved ${rows} rows and ${files} files to ${file}.`]);
  if (missingFiles.length === 0) return;
  console.error(`warning: the store lacks ${missingFiles.length} of the files in use. Check S3_URL and --data.`);
  process.exitCode = 1;
}

async function restoreFrom(ctx: Context, file: string, options: Options): Promise<void> {
  if (!options.force && !(await isEmpty(ctx))) {
    throw new SetupError(`${placeOf(ctx)} holds data. Add --force to replace all of it with the backup.`);
  }
  const { restore } = await import('../backup/restore.ts');
  const summary = await untilInterrupted((signal) => restore(ctx, file, signal)).catch(
    failing(`Cannot restore ${file}`),
  );
  printResult(options, summary, [
    `Restored ${summary.rows} rows and ${summary.files} files, as of ${summary.createdAt}.`,
    'Restart any server that is running, so that it takes up the restored signing keys.',
  ]);
}

/** A damaged SQLite file cannot even be emptied, and may hold what the backup lacks. So `load` gets a new one. */
async function replacingDamaged(options: Options, load: () => Promise<void>): Promise<void> {
  const settings = settingsFrom(options);
  const file = sqliteFileOf(settings);
  if (settings.DATABASE_URL || !(await findDamage(file))) return load();
  if (!options.force) throw new SetupError(`The database at ${file} is damaged. ${DAMAGE_ADVICE}`);
  const aside = `${file}.damaged-${new Date().toISOString().replaceAll(':', '')}`;
  moveSqlite(file, aside);
  await load().catch((error: unknown) => {
    moveSqlite(aside, file);
    throw error;
  });
  console.error(`The damaged database is kept as ${aside}. It holds private data, so delete it once it is not needed.`);
}

export function addBackupCommands(program: Command): void {
  addResultCommand(program, 'backup <file>', 'Copy the database and media into one file, also while serving')
    .option('--force', 'replace the file if it exists')
    .action((file: string, options: Options) => withContext(options, (ctx) => backUpTo(ctx, file, options), 'leave'));

  addResultCommand(program, 'restore <file>', 'Load a backup, into either kind of database and media store')
    .option('--force', 'replace all that the deployment holds')
    .action((file: string, options: Options) =>
      replacingDamaged(options, () => withContext(options, (ctx) => restoreFrom(ctx, file, options))),
    );
}
