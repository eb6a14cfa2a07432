import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sightingOf } from '../../src/app/features/emergency/borders.ts';
import {
  afterChoice,
  afterFix,
  countriesToShow,
  Evidence,
  ifCurrent,
} from '../../src/app/features/emergency/evidence.ts';
import { MINUTE_MS } from '../../src/contract/values/time.ts';

const JERUSALEM = { lat: 31.78, lon: 35.2 };
const KYRENIA = { lat: 35.34, lon: 33.32 };
const MUNICH = { lat: 48.137, lon: 11.575 };
const TOKYO = { lat: 35.68, lon: 139.77 };
const KEHL = { lat: 48.573, lon: 7.83 };

const moment = (minute) => ({ at: minute * MINUTE_MS, timeZone: 'UTC' });

/** Each step is a minute, and then a position or the code of a chosen country. */
function follow(...steps) {
  let known: Evidence | undefined;
  for (const [minute, what] of steps) {
    const now = moment(minute);
    known =
      typeof what === 'string'
        ? afterChoice(known, what, now)
        : afterFix(known, sightingOf({ accuracyM: 20, takenAt: now.at, ...what }), now);
  }
  return known;
}
const shown = (known, region = 'PT', zone = 'PT') =>
  countriesToShow(known, region, zone)
    .map(({ countryCode, from }) => `${countryCode} ${from}`)
    .join(', ');

test.for([
  ['a fix in no known country clears an older one', 'PT region', [0, JERUSALEM], [60, KYRENIA]],
  ['and an older choice', 'PT region', [0, 'IL'], [60, KYRENIA]],
  ['but not a choice that was made there', 'CY choice', [0, KYRENIA], [1, 'CY'], [300, KYRENIA]],
  ['a later fix outranks a choice', 'DE position', [0, 'JP'], [1, MUNICH]],
  ['also one that corrected another fix', 'DE position', [0, TOKYO], [1, 'KR'], [2, MUNICH]],
  ['a correction is not undone by the next fix', 'FR choice, DE position', [0, KEHL], [1, 'FR'], [2, KEHL]],
  ['but does not hold for the rest of the day', 'DE position', [0, KEHL], [1, 'FR'], [20, KEHL]],
  ['a fix from before the choice is not newer', 'JP choice', [10, 'JP'], [11, { ...MUNICH, takenAt: 0 }]],
  ['one after the clock was set back is', 'DE position', [120, JERUSALEM], [60, MUNICH]],
  ['a fix too vague to tell leaves the choice', 'FR choice', [0, 'FR'], [1, { ...KEHL, accuracyM: 9000 }]],
  ['a vague fix far from it does not', 'DE position', [0, 'JP'], [1, { ...MUNICH, accuracyM: 9000 }]],
  ['yesterday’s fix is no evidence', 'PT region', [2000, { ...MUNICH, takenAt: 0 }]],
])('%s', ([, expected, ...steps]) => expect(shown(follow(...steps))).toBe(expected));

test('with no evidence, a time zone that points elsewhere is shown beside the region', () => {
  expect(shown(undefined, 'DE', 'US')).toBe('US time zone, DE region');
  expect(shown(follow([0, MUNICH]), 'PT', 'US')).toBe('DE position');
});

test('evidence ends with a change of time zone, and what 0.2.0 saved is still read', () => {
  const saved = Evidence.parse({ countryCode: 'JP', from: 'choice', at: 0, timeZone: 'UTC' });
  expect(shown(ifCurrent(saved, moment(1)))).toBe('JP choice');
  expect(ifCurrent(saved, { at: 1, timeZone: 'Asia/Seoul' })).toBeUndefined();
});

test('whatever came before, the country of a good fix is shown', () => {
  const before = fc.array(fc.constantFrom(JERUSALEM, KYRENIA, MUNICH, TOKYO, 'DE', 'FR', 'JP'), { maxLength: 6 });
  fc.assert(
    fc.property(before, fc.integer({ min: 1, max: 30 }), (steps, gap) => {
      expect(shown(follow(...[...steps, MUNICH].map((what, index) => [index * gap, what])))).toContain('DE');
    }),
    { seed: 1 },
  );
});
