import { chmodSync } from 'node:fs';
import { basename } from 'node:path';
import { build, type Plugin } from 'vite';
import { packagePath } from '../src/server/paths.ts';

/** Loading these file by file would double the time that a command takes. They stay in `dependencies` for audits. */
export const BUNDLED = ['es-toolkit', 'kysely', 'zod'];
const SUBPROCESS_MODULE = /new URL\('(\.[^']+)', import\.meta\.url\)/g;

/** A module that is started by its address keeps its name, beside the code that starts it. */
const subprocessModules: Plugin = {
  name: 'subprocess-modules',
  async transform(code, importer) {
    for (const [, path = ''] of code.matchAll(SUBPROCESS_MODULE)) {
      const { id } = (await this.resolve(`${path}.ts`, importer)) ?? this.error(`There is no module ${path}`);
      this.emitFile({ type: 'chunk', id, fileName: `${basename(path)}.js`, preserveSignature: 'strict' });
    }
  },
  enforce: 'pre',
};

export async function buildServer(): Promise<void> {
  await build({
    configFile: false,
    root: packagePath(''),
    logLevel: 'warn',
    plugins: [subprocessModules],
    ssr: { noExternal: BUNDLED },
    build: {
      ssr: true,
      target: 'node20.19',
      outDir: 'dist/server',
      license: { fileName: 'LICENSES.md' },
      rolldownOptions: {
        input: { 'cli/main': packagePath('src/server/cli/main.ts') },
        // Names and lines stay, so that a stack in the log can be read.
        output: { chunkFileNames: '[name]-[hash].js', comments: false },
      },
    },
  });
  // Or a rebuild would break the command that `npm link` made.
  chmodSync(packagePath('dist/server/cli/main.js'), 0o755);
}
