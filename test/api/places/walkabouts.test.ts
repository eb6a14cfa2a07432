import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, vi } from 'vitest';
import { audioApi } from '../../../src/contract/audio.ts';
import { mediaApi } from '../../../src/contract/media.ts';
import { DAY_MS } from '../../../src/contract/values/time.ts';
import { draftsApi, MAX_LINE_POINTS } from '../../../src/contract/walkabouts/drafts.ts';
import { STOP_PICTURE_PX, walkaboutsApi } from '../../../src/contract/walkabouts.ts';
import { seedWalkabouts } from '../../../src/server/demo/walkabouts.ts';
import { importOsm } from '../../../src/server/features/map/index.ts';
import { loadRegion } from '../../../src/server/features/regions/index.ts';
import { savePrivateWalk, walkabouts } from '../../../src/server/features/walkabouts/index.ts';
import { run as readTrack } from '../../../src/server/features/walkabouts/track-file.ts';
import { expectProblem, test } from '../../support/api.ts';
import { hasRealData, photoBlob, realFile } from '../../support/files.ts';
import { change, gpx, publish, publishWalk, STOPS, saveWalk, tone } from '../../support/walks.ts';
import { MUNICH, PORTO } from '../../support/world.ts';

const list = async (person) => (await person.api(walkaboutsApi.list, { params: { id: 'porto' } })).items;
const read = (person, { id }) => person.api(walkaboutsApi.get, { params: { id } });
const bytesAt = async (world, url) =>
  Buffer.from(await (await fetch(`${world.url}${url}?size=${STOP_PICTURE_PX}`)).arrayBuffer());
const statusAt = async (world, url) => (await fetch(world.url + url)).status;
const titlesOf = ({ stops }) => stops.map(({ title }) => title);

test('a published walk has its stops, its route, hashed files and one track of all its audio', async ({ world }) => {
  const [editor, traveller] = [await world.person('editor'), await world.person()];
  const imageUrl = (await editor.api(mediaApi.upload, { file: await photoBlob() })).url;
  const draft = await saveWalk(world, editor, { stops: STOPS.with(1, { ...STOPS[1], imageUrl }) });
  expect(await list(traveller)).toEqual([]);
  await publish(editor, draft);

  expect(await list(traveller)).toMatchObject([{ id: draft.id, stopCount: 3, start: PORTO, imageUrl }]);
  const walk = await read(traveller, draft);
  expect(walk.stops.map(({ order, durationSec }) => [order, Math.round(durationSec)])).toEqual([
    [1, 2],
    [2, 3],
    [3, 4],
  ]);
  // This region has no street map, so the legs are straight: 327 m and 251 m.
  expect(walk).toMatchObject({ distanceM: 578, durationMin: 9, straightTo: [2, 3] });
  expect(walk.route).toEqual({ type: 'LineString', coordinates: STOPS.map(({ lat, lon }) => [lon, lat]) });
  expect(walk.files).toHaveLength(4);
  for (const { url, sha256, sizeBytes } of walk.files) {
    const bytes = await bytesAt(world, url);
    expect([createHash('sha256').update(bytes).digest('hex'), bytes.length]).toEqual([sha256, sizeBytes]);
  }
  const parts = await Promise.all(walk.stops.map(({ audioUrl }) => bytesAt(world, audioUrl)));
  expect((await bytesAt(world, walk.trackUrl)).equals(Buffer.concat(parts))).toBe(true);
});

test('travellers see a change only once it is published, and those who are listening can finish', async ({ world }) => {
  const [editor, colleague] = [await world.person('editor'), await world.person('editor')];
  const first = await publishWalk(world, editor);
  const before = await read(editor, first);
  const changed = await change(colleague, first, { stops: first.draft.stops.slice(1).reverse() });
  expect(changed.status).toBe('changed');
  expect(await read(editor, first)).toEqual(before);
  expect(await statusAt(world, before.stops[0].audioUrl)).toBe(200);

  await publish(colleague, changed);
  const after = await read(editor, first);
  expect(titlesOf(after)).toEqual(['Ribeira', 'Cathedral']);
  expect(after.version).toBeGreaterThan(before.version);
  const urls = [before.stops[0].audioUrl, before.trackUrl, after.stops[0].audioUrl, after.trackUrl];
  const statuses = () => Promise.all(urls.map((url) => statusAt(world, url)));
  expect(await statuses()).toEqual([401, 200, 200, 200]);
  const renamed = await publish(colleague, await change(colleague, changed, { title: 'Up from the river' }));
  expect((await read(editor, first)).trackUrl).toBe(after.trackUrl);
  await publish(colleague, await change(colleague, renamed, { stops: first.draft.stops.slice(1) }));

  expect((await editor.api(draftsApi.unpublish, { params: first })).status).toBe('draft');
  expect(await list(editor)).toEqual([]);
  expect(await statuses()).toEqual([401, 404, 401, 404]);
  await editor.api(walkaboutsApi.remove, { params: first });
  expect(await world.ctx.db.sql.selectFrom('media').select('id').execute()).toEqual([]);
});

test('of two editors who save at once one is told, and a repeated save is harmless', async ({ world }) => {
  const editors = [await world.person('editor'), await world.person('editor')];
  const saved = await saveWalk(world, editors[0]);
  const results = await Promise.allSettled(editors.map((editor) => change(editor, saved, { title: editor.id })));
  expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['edited_elsewhere', undefined]);
  const winner = editors[results.findIndex(({ status }) => status === 'fulfilled')];
  expect((await change(winner, saved, { title: winner.id })).revision).toBe(2);
  await expectProblem(publish(winner, saved), 409, 'edited_elsewhere');
});

test('a replaced recording can be put back for 30 days, and then its stop is named', async ({ world }) => {
  const [editor, colleague] = [await world.person('editor'), await world.person('editor')];
  const mine = await publishWalk(world, editor);
  const { trackUrl } = await read(editor, mine);
  const audio = await colleague.api(audioApi.upload, { file: new Blob([tone(5)]) });
  const replace = (over) =>
    change(colleague, over, { stops: mine.draft.stops.with(1, { ...mine.draft.stops[1], audio }) });
  const theirs = await publish(colleague, await replace(mine));
  await world.advance(29 * DAY_MS);
  expect(await statusAt(world, trackUrl)).toBe(404);
  const again = await change(editor, { ...mine, revision: theirs.revision }, {});
  expect((await editor.api(draftsApi.preview, { params: mine })).stops[1].audioUrl).toBe(mine.draft.stops[1].audio.url);

  const last = await replace(again);
  await world.advance(29 * DAY_MS);
  await editor.api(draftsApi.get, { params: mine });
  await world.advance(2 * DAY_MS);
  await expect(change(editor, { ...mine, revision: last.revision }, {})).rejects.toThrow(
    'Stop 2 (Cathedral) has audio that was not found.',
  );
  for (const { url } of (await read(editor, mine)).files) expect(await statusAt(world, url)).toBe(200);
});

test('a stop far outside the region, or a missing part, is named, and the draft is kept', async ({ world }) => {
  const editor = await world.person('editor');
  const saved = await saveWalk(world, editor);
  const { stops } = saved.draft;
  await expect(change(editor, saved, { stops: stops.with(1, { ...stops[1], ...MUNICH }) })).rejects.toThrow(
    /^Stop 2 \(Cathedral\) is 1,7\d\d km from Porto/,
  );
  expect(await editor.api(draftsApi.get, { params: saved })).toEqual(saved);
  const silent = await change(editor, saved, { stops: stops.with(2, { ...stops[2], audio: null }) });
  await expect(publish(editor, silent)).rejects.toThrow('Stop 3 (Ribeira) needs audio.');
  expect(titlesOf(await editor.api(draftsApi.preview, { params: saved }))).toEqual(titlesOf({ stops }));
});

test('a private walk has notes and no audio, is listed for its owner alone, and goes with its owner', async ({
  world,
}) => {
  const [owner, other] = [await world.person(), await world.person()];
  const mine = { id: randomUUID(), ownerId: owner.id, regionId: 'porto', title: 'My day', stops: STOPS };
  await savePrivateWalk(world.ctx, mine);
  await savePrivateWalk(world.ctx, { ...mine, stops: [{ ...STOPS[2], note: 'Lunch' }] });
  await expectProblem(savePrivateWalk(world.ctx, { ...mine, ownerId: other.id }), 404, 'not_found');
  expect(await read(owner, mine)).toMatchObject({
    isPrivate: true,
    version: 2,
    stops: [{ transcript: 'Lunch', audioUrl: null }],
  });
  expect(await list(owner)).toEqual([]);
  expect((await owner.api(walkaboutsApi.listPrivate)).items).toMatchObject([{ id: mine.id, stopCount: 1 }]);
  expect((await other.api(walkaboutsApi.listPrivate)).items).toEqual([]);
  expect(await walkabouts.personalData.export(world.ctx, owner.id)).toMatchObject({ walks: [{ title: 'My day' }] });
  await world.ctx.db.write((tx) => walkabouts.personalData.erase(world.ctx, tx, owner.id));
  await expectProblem(read(owner, mine), 404, 'not_found');
});

const importAt = (centre, content) =>
  readTrack({
    bytes: Buffer.from(content),
    region: { name: 'the city', centreLat: centre.lat, centreLon: centre.lon },
  });

test('an import puts waypoints in the order of the track, and thins a long recording', async () => {
  const draft = await importAt(
    PORTO,
    gpx({ waypoints: STOPS.toReversed(), segments: [STOPS.slice(0, 2), STOPS.slice(1)] }),
  );
  expect([draft.title, ...titlesOf(draft)]).toEqual(['Recorded walk', 'São Bento', 'Cathedral', 'Ribeira']);
  const apart = await importAt(PORTO, gpx({ segments: [[{ lat: 41.2, lon: -8.6 }], STOPS] }));
  expect([apart.line.length, apart.tracksLeftOut]).toEqual([3, 1]);
  const long = Array.from({ length: 25_000 }, (_, index) => ({ lat: 41.1 + index * 2e-6, lon: -8.6 }));
  const thinned = await importAt(PORTO, gpx({ segments: [long] }));
  expect(titlesOf(thinned)).toEqual(['Start', 'Finish']);
  expect(thinned.line.length).toBeLessThanOrEqual(MAX_LINE_POINTS);
  expect(thinned.line.at(-1)).toEqual([-8.6, 41.149998]);
});

test.for([
  [gpx({ segments: [[]] }), /has no points/],
  [gpx({ waypoints: [{ ...MUNICH, title: 'Marienplatz' }] }), /Stop 1 \(Marienplatz\) is .* km from the city/],
  [gpx({ waypoints: STOPS, segments: [[PORTO, MUNICH]] }), /Part of the track is .* km from/],
  [gpx({ waypoints: [{ lat: '41,1', lon: 8, title: 'Comma' }] }), /Comma at line 3: Latitude “41,1”/],
  [gpx({ waypoints: Array(51).fill(STOPS[0]) }), /51 waypoints/],
  ['<html></html>', /not a GPX, KML or KMZ/],
])('an import that cannot be a walk names the cause (%#)', async ([content, cause]) => {
  await expect(importAt(PORTO, content)).rejects.toThrow(cause);
});

test.skipIf(!hasRealData)('real GPX and KML files become drafts', async () => {
  const real = (name, lat, lon) => importAt({ lat, lon }, readFileSync(realFile(`imports/${name}`)));
  const trail = await real('hong-kong-trail.kml', 22.28, 114.16);
  expect(titlesOf(trail)).toEqual([...[1, 2, 3, 4, 5, 6, 7, 8].map((n) => `Section${n}`), 'Section8-end']);
  const campsites = await real('lantau-campsites.gpx', 22.28, 114.16);
  expect([campsites.stops.length, campsites.line]).toEqual([18, null]);
  const lake = await real('cerknica-lake.gpx', 45.77, 14.36);
  expect([lake.stops.length, lake.tracksLeftOut > 0]).toEqual([7, true]);
  expect((await real('route-only.gpx', 45.3, 13.7)).line).toHaveLength(55);
});

test.skipIf(!hasRealData)('the route follows the streets, and marks a leg that leaves the map', async ({ world }) => {
  await importOsm(world.ctx, await loadRegion(world.ctx.db.sql, 'porto'), { file: realFile('osm/porto.osm.pbf') });
  const editor = await world.person('editor');
  const streets = await editor.api(draftsApi.route, { body: { stops: STOPS } });
  expect(streets.straightTo).toEqual([]);
  expect(streets.route.coordinates.length).toBeGreaterThan(20);
  expect(streets.distanceM).toBeGreaterThan(578);
  expect(streets.distanceM).toBeLessThan(2 * 578);
  const beyond = await editor.api(draftsApi.route, { body: { stops: [...STOPS, { lat: 41.3, lon: -8.5 }] } });
  expect(beyond.straightTo).toEqual([4]);
});

test('the two sample walks need no ffmpeg, follow streets, say that the voice is synthetic and stay under 3 MB', async ({
  world,
}) => {
  const editor = await world.person('editor');
  vi.stubEnv('PATH', world.folder);
  onTestFinished(() => void vi.unstubAllEnvs());
  await seedWalkabouts(world.ctx);
  // As after an interrupted start.
  await seedWalkabouts(world.ctx);
  const walks = await Promise.all((await list(editor)).map((each) => read(editor, each)));
  expect(walks.map(({ stopCount }) => stopCount)).toEqual([7, 6]);
  for (const { description, stops, route } of walks) {
    expect(description).toContain('synthetic voice');
    expect(route.coordinates.length).toBeGreaterThan(5 * stops.length);
    expect(route.coordinates).toEqual(expect.arrayContaining(stops.map(({ lat, lon }) => [lon, lat])));
    expect(Math.min(...stops.map(({ durationSec }) => durationSec))).toBeGreaterThan(10);
  }
  expect(walks.flatMap(({ files }) => files).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)).toBeLessThan(3e6);
});
