import type { Command } from 'commander';
import { withTimeout } from 'es-toolkit';
import { SECOND_MS } from '../clock.ts';
import { checkMediaStore } from '../ports/media/check.ts';
import type { Provider } from '../ports/provider.ts';
import { reasonOf } from '../setup-error.ts';
import { addResultCommand, printResult, type ResultOptions, toTable, withContext } from './command.ts';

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

export function addDoctorCommand(program: Command): void {
  addResultCommand(program, 'doctor', 'Check the settings and each provider, and say what to fix').action(
    (options: ResultOptions) =>
      withContext(options, async ({ db, media, settings, providers }) => {
        const database = { name: 'Database', ok: true, detail: `The ${db.dialect} database is open and up to date.` };
        const store = { name: 'Media store', check: () => checkMediaStore(media, settings) };
        const { checkFfmpeg } = await import('../features/audio/index.ts');
        const ffmpeg = { name: 'ffmpeg', check: checkFfmpeg };
        const items = [database, ...(await Promise.all([store, ffmpeg, ...providers].map(examine)))];
        const rows = items.map(({ name, ok, detail }) => [ok ? 'ok' : 'FIX', name, detail]);
        printResult(options, { items, next: null }, toTable(rows));
        if (items.some(({ ok }) => !ok)) process.exitCode = 1;
      }),
  );
}
