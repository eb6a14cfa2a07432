import { expect, test } from 'vitest';
import { run } from '../../../src/server/features/walkabouts/track-file.ts';

const region = { id: 'porto', name: 'Porto', centreLat: 41.15, centreLon: -8.61 };
const read = (text) => run({ bytes: Buffer.from(text), region });
const at = (tag, lat, lon, inside = '') => `<${tag} lat="${lat}" lon="${lon}">${inside}</${tag}>`;
const track = (...points) => `<trk><trkseg>${points.map((point) => at('trkpt', ...point)).join('')}</trkseg></trk>`;

test('a Garmin route follows its shaping points, which are not stops', async () => {
  const shaping = at('gpxx:rpt', 41.141, -8.612, '<gpxx:Subclass>00</gpxx:Subclass>') + at('gpxx:rpt', 41.142, -8.613);
  const extension = `<extensions><gpxx:RoutePointExtension>${shaping}</gpxx:RoutePointExtension></extensions>`;
  const route = at('rtept', 41.14, -8.61, `<name>A</name>${extension}`) + at('rtept', 41.143, -8.61, '<name>B</name>');
  const { line, stops } = await read(`<gpx><rte>${route}</rte></gpx>`);
  expect(line.map(([, lat]) => lat)).toEqual([41.14, 41.141, 41.142, 41.143]);
  expect(stops).toMatchObject([
    { title: 'A', lat: 41.14 },
    { title: 'B', lat: 41.143 },
  ]);
});

test('a waypoint far from the line is named, and one beside a long straight stretch is not', async () => {
  const waypoints = at('wpt', 41.15, -8.6101, '<name>Beside</name>') + at('wpt', 41.16, -8.65, '<name>Astray</name>');
  const { warnings } = await read(`<gpx>${waypoints}${track([41.14, -8.61], [41.16, -8.61])}</gpx>`);
  expect(warnings).toEqual(['Stop 2 (Astray) is 3.3 km from the line.']);
});

test('a round walk is walked once, whether it comes as a route with its track or as an area', async () => {
  const round = [41.14, 41.15, 41.14].map((lat) => [lat, -8.61]);
  const route = `<rte>${round.map((point) => at('rtept', ...point)).join('')}</rte>`;
  expect((await read(`<gpx>${route}${track(...round)}</gpx>`)).line).toHaveLength(3);
  const ring = `<LinearRing><coordinates>${round.map((point) => point.toReversed()).join(' ')}</coordinates></LinearRing>`;
  const area = `<kml><Placemark><Polygon><outerBoundaryIs>${ring}</outerBoundaryIs></Polygon></Placemark></kml>`;
  expect((await read(area)).line).toHaveLength(3);
});
