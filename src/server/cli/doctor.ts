import type { Command } from 'commander';
import { withTimeout } from 'es-toolkit';
import { SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { DAMAGE_ADVICE, findDamage } from '../db/damage.ts';
import { sqliteFileOf } from '../db/open.ts';
import { checkMediaStore } from '../ports/media/check.ts';
import type { Provider } from '../ports/provider.ts';
import { reasonOf } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, settingsFrom, toTable, withContext } from './command.ts';

const CHECK_TIMEOUT_MS = 30 * SECOND_MS;

interface Finding {
  name: string;
  ok: boolean;
  detail: string;
}

function examine({ name, check }: Pick<Provider, 'name' | 'check'>): Promise<Finding> {
  return withTimeout(check, CHECK_TIMEOUT_MS).then(
    (detail) => ({ name, ok: true, detail }),
    (error: unknown) => ({ name, ok: false, detail: reasonOf(error) }),
  );
}

function report(options: ResultOptions, items: Finding[]): void {
  const rows = items.map(({ name, ok, detail }) => [ok ? 'ok' : 'FIX', name, detail]);
  printResult(options, { items, next: null }, toTable(rows));
  if (items.some(({ ok }) => !ok)) process.exitCode = 1;
}

async function examineAll({ db, media, settings, providers }: Context): Promise<Finding[]> {
  const state = db.dialect === 'sqlite' ? 'is up to date, and every page is sound' : 'is open and up to date';
  const database = { name: 'Database', ok: true, detail: `The ${db.dialect} database ${state}.` };
  const store = { name: 'Media store', check: () => checkMediaStore(media, settings) };
  const { checkFfmpeg } = await import('../features/audio/index.ts');
  const ffmpeg = { name: 'ffmpeg', check: checkFfmpeg };
  return [database, ...(await Promise.all([store, ffmpeg, ...providers].map(examine)))];
}

export function addDoctorCommand(program: Command): void {
  addResultCommand(program, 'doctor', 'Check the settings and each provider, and say what to fix').action(
    async (options: ResultOptions) => {
      const settings = settingsFrom(options);
      // First, since the other checks need the database.
      const damage = !settings.DATABASE_URL && (await findDamage(sqliteFileOf(settings)));
      if (!damage) return withContext(options, async (ctx) => report(options, await examineAll(ctx)));
      report(options, [{ name: 'Database', ok: false, detail: `The file is damaged (${damage}). ${DAMAGE_ADVICE}` }]);
    },
  );
}
