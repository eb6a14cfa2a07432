import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { answersApi } from '../../src/contract/answers.ts';
import { openStateAt } from '../../src/contract/explore/hours.ts';
import { distanceM } from '../../src/contract/geo.ts';
import { realFile } from '../support/files.ts';
import { importInto } from '../support/osm.ts';
import { MUNICH, PORTO } from '../support/world.ts';

const CITIES = {
  porto: { me: PORTO, offset: '+00:00', region: { timezone: 'Europe/Lisbon', countryCode: 'PT' } },
  munich: { me: MUNICH, offset: '+01:00', region: { timezone: 'Europe/Berlin', countryCode: 'DE' } },
};
/** Positions from OpenStreetMap, © OpenStreetMap contributors. */
const PLACES = {
  se: [41.1428, -8.6112],
  trindade: [41.1525, -8.6094],
  bento: [41.1455, -8.6096],
  clerigos: [41.1457, -8.6146],
  lello: [41.1469, -8.6148],
  bolhao: [41.1493, -8.6071],
  bridge: [41.1396, -8.6093],
  marienplatz: [48.1371, 11.5754],
  hofbrauhaus: [48.1376, 11.58],
  viktualienmarkt: [48.1355, 11.5762],
  karlsplatz: [48.1395, 11.5656],
  odeonsplatz: [48.1428, 11.5763],
  sendlinger: [48.1335, 11.5669],
  isartor: [48.1342, 11.5831],
  residenz: [48.1406, 11.5786],
  asam: [48.1352, 11.5695],
};

/** "Su10:00", in the week that starts on Tuesday 12 January 2027. */
function timeOf(city, text) {
  const day = 12 + ['Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'Mo'].indexOf(text.slice(0, 2));
  return `2027-01-${day}T${text.slice(2)}:00${CITIES[city].offset}`;
}

function toQuestion(line) {
  const [city, q, label] = line.split(' | ');
  const { asked = 'Tu14:00', ...facts } = Object.fromEntries(label.split(' ').map((fact) => fact.split('=')));
  const { me, region } = CITIES[city];
  const checks = {
    type: (place, types) => types.split(',').includes(place.type),
    category: (place, category) => place.category === category,
    food: (place, foods) => [...place.cuisine, ...place.diet].some((each) => foods.split(',').includes(each)),
    name: (place, pattern) => new RegExp(pattern.replaceAll('_', ' '), 'i').test(place.name),
    open: (place, when = asked) => openStateAt(place.hours, region, Date.parse(timeOf(city, when)))?.isOpen === true,
    near(place, within) {
      const [name, metres] = within.split(':');
      const [lat, lon] = name === 'me' ? [me.lat, me.lon] : PLACES[name];
      return distanceM({ lat, lon }, place) <= Number(metres);
    },
  };
  return {
    city,
    q,
    group: ['urgent', 'nothing'].includes(label) ? label : 'place',
    // Fixed by the wording alone, so nobody chooses what is held out.
    isHeldOut: createHash('sha256').update(`${city} ${q}`).digest().readUInt32BE() % 3 === 0,
    query: { q, ...me, at: timeOf(city, asked) },
    fits: (place) => Object.entries(facts).every(([fact, value]) => checks[fact](place, value)),
  };
}

export const QUESTIONS = readFileSync(new URL('./questions.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map(toQuestion);

/** A false alarm makes any other answer wrong. */
function isRight({ group, fits }, { urgent, items }) {
  if (group === 'urgent' || urgent) return urgent && group === 'urgent';
  if (group === 'nothing') return items.length === 0;
  return items.slice(0, 3).some((item) => item.kind === 'listing' && fits(item));
}

export async function importCities(world) {
  await Promise.all(
    Object.keys(CITIES).map((regionId) =>
      importInto(world, { file: realFile(`osm/${regionId}.osm.pbf`) }, { regionId }),
    ),
  );
}

/** Asks every question over HTTP. `tally` names no question, so that the held-out third stays unseen. */
export async function evaluate(person) {
  const results = [];
  for (const question of QUESTIONS) {
    const answer = await person.api(answersApi.answer, { params: { id: question.city }, query: question.query });
    results.push({ ...question, isRight: isRight(question, answer) });
  }
  return function tally(group, isHeldOut) {
    const asked = results.filter((each) => each.group === group && each.isHeldOut === isHeldOut);
    return { count: asked.length, share: asked.filter((each) => each.isRight).length / asked.length };
  };
}
