import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { packagePath } from '../../src/server/paths.ts';

const WRITE = /\.(?:insertInto|updateTable|deleteFrom)\(\s*'(\w+)/g;
const READ = /\.(?:selectFrom|\w+Join|from|using)\(\s*'(\w+)/g;
const IMPORT = /from '(?:\.\.\/)+(\w+)\/index\.ts'/g;

function codeIn(folder) {
  const path = packagePath(`src/server/${folder}`);
  const files = readdirSync(path, { recursive: true }).filter((name) => /^(?!migrations).*\.ts$/.test(name));
  return files.map((name) => readFileSync(join(path, name), 'utf8')).join('\n');
}

const FEATURES = readdirSync(packagePath('src/server/features')).filter((name) => !name.endsWith('.ts'));
/** Each feature, and the plumbing under them as one. */
const CODE = {
  ...Object.fromEntries(FEATURES.map((name) => [name, codeIn(`features/${name}`)])),
  plumbing: ['db', 'jobs', 'ports'].map(codeIn).join('\n'),
};

const found = (part, pattern) => uniq([...CODE[part].matchAll(pattern)].map(([, name]) => name));
const writersOf = (table) => Object.keys(CODE).filter((part) => found(part, WRITE).includes(table));

test('each table is written by one feature alone', () => {
  const tables = uniq(FEATURES.flatMap((feature) => found(feature, WRITE)));
  expect(tables).toContain('messages');
  const shared = tables.filter((table) => writersOf(table).length > 1).map((table) => `${table}: ${writersOf(table)}`);
  // The Firebase adapter locks a user's row, and changes nothing in it.
  expect(shared).toEqual(['users: account,plumbing']);
});

test('no feature reads the tables of one that depends on it', () => {
  const needsOf = (feature) =>
    uniq([...found(feature, IMPORT), ...found(feature, READ).flatMap(writersOf)]).filter(
      (other) => other !== feature && FEATURES.includes(other),
    );
  const needs = Object.fromEntries(FEATURES.map((feature) => [feature, needsOf(feature)]));
  expect(needs.assist).toContain('chat');
  const cyclesFrom = (path) =>
    needs[path.at(-1)].flatMap((next) => {
      if (next === path[0]) return [...path, next].join(' → ');
      return path.includes(next) ? [] : cyclesFrom([...path, next]);
    });
  expect(FEATURES.flatMap((feature) => cyclesFrom([feature]))).toEqual([]);
});
