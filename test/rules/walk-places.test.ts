import { expect, test } from 'vitest';
import { Place, placeIn } from '../../src/app/features/walkabouts/player/places.ts';

/** Each stop is a letter and lasts 100 s. `changes` alters some of them. */
function edition(version, letters, changes = {}) {
  const stops = [...letters].map((letter) => ({
    title: letter,
    lat: letter.charCodeAt(0) / 10,
    file: letter,
    ...changes[letter],
  }));
  return {
    path: '/walk',
    edition: String(version),
    title: 'A walk',
    streamUrl: `/track-${version}`,
    fileNames: stops.map(({ file }) => file),
    chapters: stops.map(({ title, lat }, index) => ({
      title,
      lat,
      lon: 0,
      order: index + 1,
      startSec: index * 100,
      endSec: index * 100 + 100,
    })),
  };
}

const SAVED_WITHOUT_PROGRAMME = {
  edition: '1',
  atSec: 240,
  durationSec: 400,
  started: [1, 2, 3],
  isFinished: false,
  startsOnArrival: true,
};
const inStopC = { ...SAVED_WITHOUT_PROGRAMME, programme: edition(1, 'ABCD') };

test.for([
  ['nothing that is heard has changed', edition(2, 'ABCD'), 240, [1, 2, 3]],
  ['a stop is put in before it', edition(2, 'AXBCD'), 340, [1, 3, 4]],
  ['the order is turned round', edition(2, 'DCBA'), 140, [4, 3, 2]],
  ['it is renamed and moved', edition(2, 'ABCD', { C: { title: 'New', lat: 1 } }), 240, [1, 2, 3]],
  ['it is recorded again', edition(2, 'BCD', { C: { file: 'new' } }), 100, [1, 2]],
  ['it is removed', edition(2, 'ABD'), 200, [1, 2]],
  ['it is removed with all that followed', edition(2, 'AB'), 100, [1, 2]],
  ['every stop is new', edition(2, 'XYZ'), 0, []],
])('a listener keeps their place when a walk is published again and %s', ([, programme, atSec, started]) => {
  expect(placeIn(programme, inStopC)).toMatchObject({ edition: '2', atSec, started, startsOnArrival: true });
});

test('a place that was saved with no record of its stops opens whole, and keeps its stop in a new edition', () => {
  const kept = Place.parse(SAVED_WITHOUT_PROGRAMME);
  expect(placeIn(edition(1, 'ABCD'), kept)).toEqual(SAVED_WITHOUT_PROGRAMME);
  expect(placeIn(edition(2, 'ABCD'), kept)).toMatchObject({ atSec: 200, started: [1, 2, 3] });
});
