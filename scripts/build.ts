import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build as buildWithVite } from 'vite';
import { packagePath } from '../src/server/paths.ts';
import { buildGazetteer } from './build-gazetteer.ts';
import { buildMapSdk, linkMapSdk, MAP_SDK_INPUTS } from './build-map-sdk.ts';
import { buildServer } from './build-server.ts';
import { buildServerCatalogues } from './languages/catalogues.ts';

interface Step {
  name: string;
  label: string;
  inputs: string[];
  run(): unknown;
}

const STEPS: Step[] = [
  {
    name: 'gazetteer',
    label: 'Indexing the world’s cities',
    inputs: ['scripts/build-gazetteer.ts', 'src/contract/values/text.ts'],
    run: buildGazetteer,
  },
  {
    name: 'server',
    label: 'Building the server',
    inputs: ['src/contract', 'src/server', 'scripts/build-server.ts', 'package-lock.json'],
    run: buildServer,
  },
  {
    name: 'server-languages',
    label: 'Compiling the catalogues',
    inputs: ['src/contract', 'src/server', 'src/locales'],
    run: buildServerCatalogues,
  },
  { name: 'app-map', label: 'Bundling the map', inputs: MAP_SDK_INPUTS, run: buildMapSdk },
  {
    name: 'app',
    label: 'Building the app',
    inputs: [
      'src/contract',
      'src/app',
      'src/locales',
      'scripts',
      'vite.config.ts',
      'package-lock.json',
      ...MAP_SDK_INPUTS,
    ],
    run: () => buildWithVite({ configFile: packagePath('vite.config.ts'), logLevel: 'error' }).then(linkMapSdk),
  },
];

function lastChangeOf(input: string): number {
  const path = packagePath(input);
  const inner = statSync(path).isDirectory() ? readdirSync(path, { recursive: true, encoding: 'utf8' }) : [];
  return Math.max(...['', ...inner].map((name) => statSync(join(path, name)).mtimeMs));
}

const wanted = process.argv.slice(2);
const isWanted = (step: Step): boolean => wanted.length === 0 || wanted.some((name) => step.name.startsWith(name));
for (const { name, label, inputs, run } of STEPS.filter(isWanted)) {
  const stamp = packagePath(`dist/.${name}-built`);
  const lastChange = String(Math.max(...inputs.map(lastChangeOf)));
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lastChange) continue;
  console.error(`${label}…`);
  await run();
  writeFileSync(stamp, lastChange);
}
