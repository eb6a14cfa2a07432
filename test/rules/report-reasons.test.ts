import { expect, test } from 'vitest';
import { joinReason, REASONS, splitReason } from '../../src/app/features/safety/reasons.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';

const german = createVoice('de', { 'Spam or a scam': ['Spam oder Betrug'] });
const french = createVoice('fr', { 'Spam or a scam': ['Spam ou arnaque'] });

test('a fixed reason is stored alike in every language, and read in the editor’s', () => {
  const stored = inVoice(german, () => joinReason(Object.keys(REASONS)[0], 'Uhren: billig'));
  expect(stored).toBe('Spam or a scam: Uhren: billig');
  expect(inVoice(french, () => splitReason(stored))).toEqual({ choice: 'Spam ou arnaque', details: 'Uhren: billig' });
});

test.each(['Rude: very', 'constructor', 'Spam or a scam, I think'])(
  'a reason such as “%s” is shown as written',
  (reason) => {
    expect(inVoice(french, () => splitReason(reason))).toEqual({ details: reason });
  },
);
