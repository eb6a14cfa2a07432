import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { test } from '../support/api.ts';
import { runCommand } from '../support/cli.ts';

test('listings are previewed, imported once and exported while the server runs', async ({ world }) => {
  const file = join(world.folder, 'places.csv');
  const listings = (...args) => runCommand(['listings', ...args, '--region', 'porto', '--data', world.folder]);
  writeFileSync(file, 'name,lat,lon\nTest place,41.15,-8.61\nLost,north,-8.61\n');

  const preview = await listings('import', file, '--dry-run', '--category', 'shop');
  expect(preview.stdout).toMatch(/Row 2 +add +Test place +shop +41.15000, -8.61000/);
  expect(preview.stdout).toContain('Row 3 (Lost): “north” is not a latitude.');
  expect(JSON.parse((await listings('import', file, '--json')).stdout)).toMatchObject({ added: 1, skipped: 1 });

  writeFileSync(file, (await listings('export')).stdout);
  expect(await listings('import', file)).toMatchObject({
    code: 0,
    stdout: '0 added, 0 updated, 1 unchanged, 0 skipped.\n',
  });

  truncateSync(file, 50_000_001);
  expect(await listings('import', file)).toMatchObject({ code: 1, stderr: expect.stringContaining('limit of 50 MB') });
});
