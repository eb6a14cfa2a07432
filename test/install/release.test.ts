import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { packagePath } from '../../src/server/paths.ts';
import { expectEveryModuleToLoad, expectWorkingDemo, openFolder, PACKAGE, pack, QUIETLY } from './installed.ts';

/** Its last commit, since that is all that a git address gives. */
const GIT_URL = `git+file://${packagePath('')}`;

async function onNode(major) {
  const tools = openFolder();
  const prefix = join(tools.path, 'node');
  await tools.run('micromamba', 'create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', `nodejs=${major}`);
  // SQLite is compiled against the headers of the Node that will load it.
  const folder = openFolder({ nodeFolder: join(prefix, 'bin'), environment: { npm_config_nodedir: prefix } });
  expect(await folder.run('node', '--version')).toMatch(`v${major}.`);
  return folder;
}

async function expectLocalInstall(folder, source) {
  await folder.run('npm', 'install', ...QUIETLY, source);
  await expectEveryModuleToLoad(folder, join(folder.path, 'node_modules', PACKAGE));
  await expectWorkingDemo(await folder.startDemo('npx', '--no', 'travel-assistant'));
}

// Each install compiles SQLite, so these run only with `npm run test:release`.
describe.runIf(process.env.THOROUGH)('the demo works when installed', { timeout: 1_800_000 }, () => {
  test('from the tarball, globally', async () => {
    const folder = openFolder();
    await folder.run('npm', 'install', '-g', '--prefix', 'global', ...QUIETLY, (await pack(folder)).tarball);
    await expectWorkingDemo(await folder.startDemo('global/bin/travel-assistant'));
  });

  test.for([24, 22])('from the tarball, on Node %i', async (major) => {
    const folder = await onNode(major);
    await expectLocalInstall(folder, (await pack(openFolder())).tarball);
  });

  test('from a git address', () => expectLocalInstall(openFolder(), GIT_URL));

  test('from a git address, by npx', async () => {
    // npx keeps what it installs in the cache, and would serve an earlier commit from there.
    const folder = openFolder({ environment: { npm_config_cache: openFolder().path } });
    await expectWorkingDemo(await folder.startDemo('npx', '--yes', GIT_URL));
  });

  test('from the tarball', async () => {
    const folder = openFolder();
    await expectLocalInstall(folder, (await pack(folder)).tarball);
  });
});
