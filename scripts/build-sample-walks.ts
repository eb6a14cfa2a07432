import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deburr } from 'es-toolkit';
import { closeContext, openContext } from '../src/server/create.ts';
import { SAMPLE_WALKS } from '../src/server/demo/walk-scripts.ts';
import { convertAudio } from '../src/server/features/audio/convert.ts';
import { importOsm } from '../src/server/features/map/index.ts';
import { addRegion, planRegion } from '../src/server/features/regions/index.ts';
import { routeThrough } from '../src/server/features/walkabouts/routes.ts';
import { packagePath } from '../src/server/paths.ts';
import { readSettings } from '../src/server/settings.ts';

/** The voice knows English spelling alone. */
const SAID_AS: Record<string, string> = {
  'Jorge Colaço': 'Zhorzh Koolassoo',
  'Théophile Seyrig': 'Tayofeel Sayreeg',
  Douro: 'Doroo',
  Gaia: 'Guya',
  Bolhão: 'Boolyow',
  cimbalino: 'seembaleenoo',
};

const [file] = process.argv.slice(2);
if (!file)
  throw new Error('Give an OpenStreetMap file of Porto. Festival, its slt voice and ffmpeg must be installed.');

const scratch = mkdtempSync(join(tmpdir(), 'sample-walks-'));
const ctx = await openContext(readSettings({ DATA_DIR: scratch }));
const porto = await planRegion(ctx.db.sql, 'Porto', 'PT');
await importOsm(ctx, porto, { file }, { prepare: (tx) => addRegion(tx, porto) });

function speak(script: string): Buffer {
  const wave = join(scratch, 'speech.wav');
  // Years are said in pairs of digits.
  const withYears = script.replace(
    /\b(1\d)(\d)(\d)\b/g,
    (_, century, tens, ones) => `${century} ${tens === '0' ? 'oh ' : tens}${ones}`,
  );
  const input = deburr(
    Object.entries(SAID_AS).reduce((text, [word, sound]) => text.replaceAll(word, sound), withYears),
  );
  execFileSync('text2wave', ['-eval', '(voice_cmu_us_slt_arctic_hts)', '-o', wave], { input });
  return readFileSync(wave);
}

for (const { folder, stops } of SAMPLE_WALKS) {
  const path = packagePath(`sample/walkabouts/${folder}`);
  mkdirSync(path, { recursive: true });
  const { route, straightTo } = await routeThrough(ctx, porto.id, stops);
  if (straightTo.length > 0) throw new Error(`The file has no path to stop ${straightTo[0]} of “${folder}”.`);
  writeFileSync(join(path, 'line.json'), `${JSON.stringify(route.coordinates)}\n`);
  for (const [index, { transcript }] of stops.entries())
    writeFileSync(join(path, `${index + 1}.mp3`), await convertAudio(speak(transcript)));
}
await closeContext(ctx);
rmSync(scratch, { recursive: true });
