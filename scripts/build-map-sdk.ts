import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  linkSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build, type Rolldown } from 'vite';
import { packagePath } from '../src/server/paths.ts';

const OUTPUT = packagePath('dist/map-sdk');
const SDK = packagePath('node_modules/@arcgis/core');
const ENTRY = 'src/app/ports/map/arcgis/sdk.ts';
export const MAP_SDK_INPUTS = [ENTRY, 'scripts/build-map-sdk.ts', 'node_modules/@arcgis/core/package.json'];

/** Of the many modules that the SDK may load on demand, those that our maps do. A browser test checks the list. */
const LOADED_ON_DEMAND = [
  'mapViewDeps',
  'webglDeps',
  'calcite-button',
  'GlyphWorker',
  'GraphicsLayerView2D',
  'VectorTileLayerView2D',
  'WorkerTileHandler',
  'libtess-f32',
  'request',
];
const ASSETS = [
  'esri/widgets/Zoom/t9n/messages.en.json',
  'esri/core/libs/libtess/libtess-f32.wasm',
  'esri/core/libs/libtess/libtess-f64.wasm',
];

/** The SDK's workers start from this file. Ours loads the page's own modules, in place of a second copy of them. */
const WORKER_START = 'esri/core/workers/RemoteClient.js';
const WORKER_SCRIPT = `self.RemoteClient = {
  async loadWorker(name) {
    const { default: client } = await import(esriConfig.assetsPath + '/worker.js');
    this.connect = (module) => client.connect(module);
    return client.loadWorker(name);
  },
};`;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    statSync(join(folder, name)).isFile(),
  );
}

function filesInUse(chunks: Rolldown.OutputChunk[]): string[] {
  const inUse = new Set(chunks.filter(({ isEntry, name }) => isEntry || LOADED_ON_DEMAND.includes(name)));
  for (const { imports } of inUse) for (const chunk of chunks) if (imports.includes(chunk.fileName)) inUse.add(chunk);
  return [...inUse].flatMap(({ fileName, viteMetadata }) => [fileName, ...(viteMetadata?.importedCss ?? [])]);
}

/** Bundles the ArcGIS SDK apart from the app, since it is a thousand files that seldom change. */
export async function buildMapSdk(): Promise<void> {
  const draft = join(OUTPUT, 'draft');
  rmSync(OUTPUT, { recursive: true, force: true });
  const { output } = (await build({
    configFile: false,
    logLevel: 'error',
    base: './',
    build: {
      outDir: draft,
      modulePreload: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: { sdk: packagePath(ENTRY), worker: join(SDK, 'core/workers/RemoteClient.js') },
        preserveEntrySignatures: 'allow-extension',
        output: { entryFileNames: '[name].js', chunkFileNames: '[name]-[hash].js' },
      },
    },
  })) as Rolldown.RolldownOutput;
  for (const name of ASSETS) cpSync(join(SDK, 'assets', name), join(draft, name));
  cpSync(join(SDK, 'LICENSE.md'), join(draft, 'LICENSE.md'));
  mkdirSync(dirname(join(draft, WORKER_START)), { recursive: true });
  writeFileSync(join(draft, WORKER_START), WORKER_SCRIPT);

  const hash = createHash('sha256');
  const inUse = [...filesInUse(output.filter((each) => each.type === 'chunk')), ...ASSETS, WORKER_START];
  const files = inUse.map((name) => {
    const bytes = readFileSync(join(draft, name));
    const packed = gzipSync(bytes);
    writeFileSync(join(draft, `${name}.gz`), packed);
    hash.update(bytes);
    return { name, sizeBytes: packed.length };
  });
  writeFileSync(join(draft, 'files.json'), JSON.stringify(files));
  renameSync(draft, join(OUTPUT, hash.digest('hex').slice(0, 12)));
}

export function mapSdkFolder(): string {
  return (existsSync(OUTPUT) && readdirSync(OUTPUT)[0]) || 'unbuilt';
}

/** Puts the bundle into the built app, without copying it. */
export function linkMapSdk(): void {
  for (const name of filesIn(OUTPUT)) {
    const link = packagePath(`dist/app/map-sdk/${name}`);
    mkdirSync(dirname(link), { recursive: true });
    linkSync(join(OUTPUT, name), link);
  }
}
