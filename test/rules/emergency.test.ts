import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import libphonenumber from 'google-libphonenumber';
import { expect, test } from 'vitest';
import { toInternational } from '../../src/contract/assist/phone.ts';
import { AssistStatus, canMove, faultOfFix } from '../../src/contract/assist.ts';
import { COUNTRIES_WITH_NUMBERS, emergencyNumbersIn, listedLines } from '../../src/contract/emergency.ts';
import { hasRealData, realFile } from '../support/files.ts';

const shown = (lines) => lines.map(({ number, label }) => `${number} ${label}`.trim());
const accepts = (number, country) => libphonenumber.ShortNumberInfo.getInstance().isEmergencyNumber(number, country);

test.for([
  ['PT', ['112'], []],
  ['AU', ['000'], []],
  ['DE', ['112'], ['110 Police']],
  ['JP', ['110 Police', '119 Ambulance and fire'], []],
  ['BR', ['190 Police', '192 Ambulance', '193 Fire'], []],
  ['BG', ['112'], ['150', '160', '166']],
  ['BO', ['110', '118', '119'], []],
])('%s shows its own numbers, labelled only where it is known who answers', ([country, first, others]) => {
  const numbers = emergencyNumbersIn(country);
  expect([shown(numbers.first), shown(numbers.others)]).toEqual([first, others]);
});

test('a country with no known number is not given 112', () => {
  expect(['GN', 'XX', ''].map((country) => emergencyNumbersIn(country))).toEqual([undefined, undefined, undefined]);
});

test('every country outside the labelled table has libphonenumber’s numbers, 112 or 911 first, unconfirmed', () => {
  const candidates = [
    '112',
    '911',
    ...[2, 3].flatMap((width) => Array.from({ length: 10 ** width }, (_, n) => String(n).padStart(width, '0'))),
  ];
  const countries = libphonenumber.PhoneNumberUtil.getInstance()
    .getSupportedRegions()
    .filter((country) => !listedLines(country));
  expect(countries.length).toBeGreaterThan(180);
  for (const country of countries) {
    const { first = [], others = [], standing } = emergencyNumbersIn(country) ?? {};
    const numbers = shown([...first, ...others]);
    const short = new Set(candidates.filter((number) => accepts(number, country)));
    expect(
      numbers.filter((number) => number.length <= 3),
      country,
    ).toEqual([...short]);
    expect(
      numbers.filter((number) => !accepts(number, country)),
      country,
    ).toEqual([]);
    if (numbers.length > 0) expect(standing).toBe('unconfirmed');
  }
  expect(new Set(COUNTRIES_WITH_NUMBERS).size).toBe(COUNTRIES_WITH_NUMBERS.length);
});

test.skipIf(!hasRealData)('the labelled table agrees with the compiled list', () => {
  const rows = readFileSync(realFile('emergency-numbers.csv'), 'utf8').trim().split('\n').slice(1);
  expect(rows).toHaveLength(50);
  for (const [country, , general, police, ambulance, fire] of rows.map((row) => row.split(','))) {
    expect(listedLines(country), country).toEqual({ general, police, ambulance, fire });
  }
});

test.for([
  [100, 0, undefined],
  [101, 0, 'vague'],
  [300, 0, 'vague'],
  [Number.NaN, 0, 'vague'],
  [20, 30, 'stale'],
])('a fix of %s m, %s minutes old: %s', ([accuracyM, minutes, fault]) => {
  expect(faultOfFix({ accuracyM, takenAt: 0 }, minutes * 60_000)).toBe(fault);
});

test('no run of allowed moves comes back to a status, or cancels after an accept', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...AssistStatus.options), { minLength: 10 }), (wanted) => {
      const path = ['open'];
      for (const status of wanted) if (canMove(path.at(-1), status)) path.push(status);
      expect(path.join(' ')).toMatch(/^open( cancelled| accepted( en_route)?( resolved)?)?$/);
    }),
    { seed: 4 },
  );
});

test.for([
  ['+351 912 345 678', '+351912345678'],
  ['0044 (0)7700 900123', '+447700900123'],
  ['(+1) 202-555-0143', '+12025550143'],
  ['＋８１ ９０ １２３４ ５６７８', '+819012345678'],
  ['912 345 678', undefined],
  ['+351 912', undefined],
  ['112', undefined],
  ['call me', undefined],
])('the callback number “%s” is %s', ([typed, international]) => {
  expect(toInternational(typed)).toBe(international);
});
