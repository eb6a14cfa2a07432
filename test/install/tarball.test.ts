import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { BUNDLED } from '../../scripts/build-server.ts';
import { packagePath } from '../../src/server/paths.ts';
import { expectEveryModuleToLoad, expectWorkingDemo, openFolder, PACKAGE, pack, QUIETLY } from './installed.ts';

const MAX_TARBALL_BYTES = 30_000_000;
const SQLITE_ADDON = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
/** Other libraries' dependencies, named so that an installation gets versions that support Node.js 20. */
const HELD_BACK = ['@firebase/database-compat', '@firebase/database-types', 'light-my-request'];
const SHIPPED = /^(package\.json|README\.md|dist\/(app\/|languages\/|server\/|gazetteer\.sqlite$)|sample\/|deploy\/)/;

test.runIf(process.env.THOROUGH)(
  'the tarball is lean, and its demo serves the whole app and carries a chat',
  { timeout: 600_000 },
  async () => {
    const folder = openFolder();
    const { tarball, size, files } = await pack(folder);
    const paths = files.map(({ path }) => path);
    expect(size).toBeLessThan(MAX_TARBALL_BYTES);
    expect(paths.filter((path) => !SHIPPED.test(path) || /\.(map|tsx?)$/.test(path))).toEqual([]);

    // Compiling SQLite again would take minutes, and release.test.ts does that.
    await folder.run('npm', 'install', '--ignore-scripts', '--engine-strict', ...QUIETLY, tarball);
    cpSync(packagePath(SQLITE_ADDON), join(folder.path, SQLITE_ADDON));

    const root = join(folder.path, 'node_modules', PACKAGE);
    const read = (path) => readFileSync(join(root, path), 'utf8');
    const code = paths.filter((path) => /^dist\/server\/.*\.js$/.test(path)).map(read);
    const imported = [...code.join('\n').matchAll(/(?:^import .* from |import\()"((?:@[\w-]+\/)?\w[\w.-]*)["/]/gm)];
    expect([...new Set(imported.map(([, name]) => name))].sort()).toEqual(
      difference(Object.keys(JSON.parse(read('package.json')).dependencies), [...BUNDLED, ...HELD_BACK]).sort(),
    );
    expect(read('dist/server/LICENSES.md')).toMatch(/kysely.*Permission is hereby granted/s);
    await expectEveryModuleToLoad(folder, root);
    await expectWorkingDemo(await folder.startDemo('node_modules/.bin/travel-assistant'));
  },
);
