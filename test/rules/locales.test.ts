import { expect, test } from 'vitest';
import { localeFor } from '../../src/app/runtime/language/choice.ts';
import { User } from '../../src/contract/account.ts';
import { formatDistance } from '../../src/contract/geo.ts';
import { formatClock, formatDate } from '../../src/contract/language/formats.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';
import { countryName } from '../../src/contract/regions.ts';
import { formatBytes } from '../../src/contract/values/bytes.ts';

const AFTERNOON = Date.UTC(2027, 0, 5, 14, 5);
const onDevice = (language, tags, work) =>
  inVoice(createVoice(language, {}, localeFor(language, tags.split(' '))), work).replace(/\s/g, ' ');

test.for([
  ['en', 'en', '40 m, 2.5 km, 14:05'],
  ['en', 'en-US en', '150 ft, 1.6 mi, 2:05 PM'],
  ['en', 'en-GB', '150 ft, 1.6 mi, 14:05'],
  ['en', 'ko-KR ko en-US', '40 m, 2.5 km, 14:05'],
  ['en', 'en-US@posix', '40 m, 2.5 km, 14:05'],
  ['de', 'en-US', '40 m, 2,5 km, 14:05'],
])('%s on a device set to %s', ([language, tags, expected]) => {
  const figures = () => [formatDistance(42), formatDistance(2520), formatClock(AFTERNOON, 'UTC')].join(', ');
  expect(onDevice(language, tags, figures)).toBe(expected);
});

test('sizes, countries and dates are those of the language', () => {
  expect(onDevice('fr', 'fr-FR', () => formatBytes(2_500_000))).toBe('2,5 Mo');
  expect(onDevice('zh', 'zh-TW', () => countryName('DE'))).toBe('德国');
  expect(onDevice('ar', 'ar-SA', () => formatDate(AFTERNOON, { year: 'numeric' }))).toBe('2027');
});

test('a user whom version 0.2.0 saved on a device follows the device', () => {
  const saved = {
    id: 'a',
    email: 'a@example.org',
    displayName: 'A',
    role: 'traveller',
    admin: false,
    regionId: null,
    dutyRegionId: null,
    available: false,
    suspensionReason: null,
    createdAt: '2026-12-01T10:00:00.000Z',
  };
  expect(User.parse(saved)).toEqual({ ...saved, language: null, languageChosen: false });
});
