import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { messagesBySource, readCatalogue, TRANSLATED } from '../../scripts/languages/catalogues.ts';
import { findStrayText, straysIn } from '../../scripts/languages/stray-text.ts';
import { englishOf } from '../../src/contract/language/words.ts';
import { wordsOf } from '../support/words.ts';

const IDS = [...messagesBySource('src').keys()];

const placeholdersIn = (tokens) =>
  [tokens].flat().flatMap((token) => {
    if (!Array.isArray(token)) return [];
    const [name, kind, cases] = token;
    return [name, ...(kind === 'plural' ? Object.values(cases).flatMap(placeholdersIn) : [])];
  });
const placeholdersOf = (message) =>
  uniq(placeholdersIn(compileMessageOrThrow(message)))
    .sort()
    .join();

test.for(TRANSLATED)('%s has every message and no other, with the same placeholders', async (language) => {
  const catalogue = await readCatalogue(language);
  expect(
    IDS.filter((id) => !catalogue[id]),
    'to translate, after npm run languages',
  ).toEqual([]);
  expect(Object.keys(catalogue)).toHaveLength(IDS.length);
  expect(IDS.filter((id) => placeholdersOf(catalogue[id]) !== placeholdersOf(englishOf(id)))).toEqual([]);
});

test('no text for people lies outside the catalogues', () => expect(findStrayText()).toEqual([]));

test.for([
  ['<p>tap here</p>', 1],
  ['<Field label="city" />', 1],
  ["() => showToast('Saved')", 1],
  ["const label = t('Open')", 1],
  ['() => <p className="soft note">{t(\'Open\')}</p>', 0],
])('the search for such text finds in %s: %i', ([code, count]) => expect(straysIn('a.tsx', code)).toHaveLength(count));

test('what people wrote stays as they wrote it inside a message', () => {
  const country = String.raw`C:\x41\u0042 {country} $& '#'`;
  expect(wordsOf('en')('Also in {country}', { country })).toBe(`Also in ${country}`);
  expect(wordsOf('ar')('Also in {country}', { country })).toContain(`\u2068${country}\u2069`);
});
