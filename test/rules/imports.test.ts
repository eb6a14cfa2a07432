import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packagePath } from '../../src/server/paths.ts';

const FORBIDDEN = [
  ['contract', '../server/clock.ts'],
  ['contract', 'node:fs'],
  ['server/cli', '../../app/main.tsx'],
  ['server/db', '../features/chat/index.ts'],
  ['server/http', '../features/chat/index.ts'],
  ['server/ports/mail', '../../features/chat/index.ts'],
  ['server/cli', '../features/chat/queue.ts'],
  ['server/features/chat', '../account/users.ts'],
  ['server/features/chat', 'twilio'],
  ['app/shell', '../../server/clock.ts'],
  ['app/ui', '../features/chat/index.ts'],
  ['app/features/chat', '../regions/times.ts'],
  ['app/features/chat', '@capacitor/core'],
];
const ALLOWED = [
  ['server/features/chat', '../account/index.ts'],
  ['app/features/chat', '../../../contract/chat.ts'],
];

test('lint refuses each import that crosses a boundary', () => {
  const project = mkdtempSync(join(tmpdir(), 'travel-lint-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  cpSync(packagePath('biome.json'), join(project, 'biome.json'));
  const files = [...FORBIDDEN, ...ALLOWED].map(([folder, source], index) => {
    const file = join(project, 'src', folder, `case-${index}.ts`);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, `export { thing } from '${source}';\n`);
    return `case-${index}.ts`;
  });
  const options = ['--vcs-enabled=false', '--only=style/noRestrictedImports', '--reporter=github'];
  const { stdout } = spawnSync(packagePath('node_modules/.bin/biome'), ['lint', ...options], {
    cwd: project,
    encoding: 'utf8',
  });
  expect([...FORBIDDEN, ...ALLOWED].filter((_, index) => stdout.includes(files[index]))).toEqual(FORBIDDEN);
});
