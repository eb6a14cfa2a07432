import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM, formatDistance } from '../../src/contract/geo.ts';
import { isWithinReach } from '../../src/contract/regions.ts';
import { countCharacters, fitsLength, fold } from '../../src/contract/values/text.ts';

test('a length counts each visible character once, however it is encoded', () => {
  const character = fc.constantFrom('a', 'é', 'e\u0301', '東', '👍🏽', '👨‍👩‍👧‍👦', '🇵🇹');
  fc.assert(
    fc.property(fc.array(character, { maxLength: 30 }), fc.nat(30), (characters, max) => {
      expect(fitsLength(characters.join(''), max)).toBe(characters.length <= max);
    }),
    { seed: 1 },
  );
});

test('a long text is counted as it would be whole, wherever its pieces are cut', () => {
  const part = fc.constantFrom(
    'a',
    '\r',
    '\n',
    '\u0301',
    '\u0301'.repeat(300),
    '👍',
    '🏽',
    '\u200d',
    '🇵',
    '🇹',
    'ᄀ',
    'ᅡ',
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 300, size: 'max' }), (parts) => {
      expect(countCharacters(parts.join(''))).toBe([...new Intl.Segmenter().segment(parts.join(''))].length);
    }),
    { seed: 1, numRuns: 50 },
  );
  expect(countCharacters('👍🏽'.repeat(200_000))).toBe(200_000);
});

test('folding forgives case, accents and punctuation', () => {
  expect(['Café', 'ŁÓDŹ', 'Straße', ' São-Bento ', 'İstanbul'].map(fold)).toEqual([
    'cafe',
    'lodz',
    'strasse',
    'sao bento',
    'istanbul',
  ]);
});

test('a device just across the date line is near, and one past 50 km is not', () => {
  const region = { centreLat: -16.8, centreLon: 179.99 };
  expect(distanceM({ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 })).toBeCloseTo(2130, -1);
  expect(isWithinReach(region, { lat: -16.8, lon: -179.99 })).toBe(true);
  expect(isWithinReach(region, { lat: -17.24, lon: 179.99 })).toBe(true);
  expect(isWithinReach(region, { lat: -17.26, lon: 179.99 })).toBe(false);
  expect([4, 994, 996, 2130, 312_400].map(formatDistance)).toEqual(['10 m', '990 m', '1 km', '2.1 km', '312 km']);
});
