import { expect, test } from 'vitest';
import { describeLocation, storedLabelOf } from '../../src/app/features/chat/conversation/location-label.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';

const german = createVoice('de', {
  'An earlier location': ['Ein früherer Standort'],
  'Rough location, to about {distance}': ['Ungefähr, auf etwa ', ['distance']],
});

test('a poor fix is stored alike in every language, and shown in the reader’s', () => {
  const [stale, vague] = inVoice(german, () => [storedLabelOf('stale', 20), storedLabelOf('vague', 2540)]);
  expect([stale, vague]).toEqual(['An earlier location', 'Rough location, to about 2.5 km']);
  expect(inVoice(german, () => describeLocation(stale))).toBe('Ein früherer Standort');
  expect(inVoice(german, () => describeLocation(vague))).toMatch(/^Ungefähr, auf etwa 2[.,]5\skm$/);
  expect(inVoice(german, () => describeLocation('Café Majestic'))).toBe('Café Majestic');
});
