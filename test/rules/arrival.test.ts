import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approach, waitingStops, wayTo } from '../../src/app/features/walkabouts/player/arrival.ts';

const at = (northM, eastM = 0) => ({ lat: 41 + northM / 111_195, lon: -8 + eastM / 83_920 });
const stopsAt = (places) => places.map((place, index) => ({ ...place, order: index + 1 }));
const fixAt = (second, place, accuracyM = 10) => ({ ...place, accuracyM, takenAt: second * 1000 });

/** The stops that start, as the player starts them. */
function walk(stops, fixes) {
  const started = [];
  let state = {};
  for (const fix of fixes) {
    if (state.near?.dueAt <= fix.takenAt) started.push(state.near.order);
    state = approach(state, fix, waitingStops(stops, started));
  }
  return started;
}

const standing = (from, seconds, place, accuracyM = 10) =>
  Array.from({ length: seconds }, (_, index) => fixAt(from + index, place, accuracyM));

test('a simulated walk starts each stop once, in order, on arrival, however the fix wobbles and jumps', () => {
  const jumps = fc.array(
    fc.record({ tenSeconds: fc.nat(80), stop: fc.nat(5), seconds: fc.integer({ min: 1, max: 2 }) }),
  );
  const wobbles = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(fc.integer({ min: 90, max: 200 }), wobbles, jumps, (gapM, wobble, jumped) => {
      const stops = stopsAt([0, 1, 2, 3, 4, 5].map((index) => at(index * gapM)));
      const fixes = Array.from({ length: Math.round((5 * gapM) / 1.3) + 10 }, (_, second) => {
        const jump = jumped.find((each) => each.tenSeconds === Math.floor(second / 10) && second % 10 < each.seconds);
        return fixAt(second, jump ? stops[jump.stop] : at(second * 1.3, wobble[second % 7]));
      });
      expect(walk(stops, fixes)).toEqual([1, 2, 3, 4, 5, 6]);
      expect(walk(stops, fixes.slice(0, Math.floor((gapM - 35) / 1.3)))).toEqual([1]);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('a fix that leaps to a stop is believed only once it has stayed there', () => {
  const stops = stopsAt([at(400)]);
  const before = standing(0, 5, at(0));
  expect(walk(stops, [...before, ...standing(5, 10, at(400)), ...standing(15, 20, at(0))])).toEqual([]);
  expect(walk(stops, [...before, ...standing(5, 20, at(400))])).toEqual([1]);
});

test('a rough fix starts nothing', () => {
  expect(walk(stopsAt([at(0)]), standing(0, 60, at(0), 120))).toEqual([]);
});

test('a round walk does not play its last stop at the start, and does at the end', () => {
  const stops = stopsAt([at(0), at(200), at(5)]);
  expect(walk(stops, standing(0, 60, at(0)))).toEqual([1]);
  expect(walk(stops, [...standing(0, 9, at(0)), ...standing(200, 9, at(200)), ...standing(400, 9, at(0))])).toEqual([
    1, 2, 3,
  ]);
});

test('a walk can be joined midway, and one missed stop holds nothing up', () => {
  const stops = stopsAt([0, 200, 400, 600, 800].map((northM) => at(northM)));
  expect(walk(stops, [...standing(0, 9, at(200)), ...standing(400, 9, at(600))])).toEqual([2, 4]);
  expect(walk(stops, [...standing(0, 9, at(0)), ...standing(900, 9, at(800))])).toEqual([1]);
});

test('directions are named by the nearest of eight winds, across the date line too', () => {
  expect([at(100), at(100, 100), at(0, -50), at(-90, 10)].map((to) => wayTo(at(0), to).split(' ').at(-1))).toEqual([
    'north',
    'north-east',
    'west',
    'south',
  ]);
  expect(wayTo({ lat: -16.8, lon: 179.999 }, { lat: -16.8, lon: -179.999 })).toMatch(/^210\sm east$/);
});
