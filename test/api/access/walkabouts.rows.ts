import { randomUUID } from 'node:crypto';
import { audioApi } from '../../../src/contract/audio.ts';
import { mediaApi, mediaIdOf } from '../../../src/contract/media.ts';
import { draftsApi } from '../../../src/contract/walkabouts/drafts.ts';
import { walkaboutsApi } from '../../../src/contract/walkabouts.ts';
import { savePrivateWalk } from '../../../src/server/features/walkabouts/index.ts';
import { gpx, publishWalk, STOPS, saveWalk, tone } from '../../support/walks.ts';
import { EVERYONE, SIGNED_IN, STAFF } from './cast.ts';

const ITS_EDITORS = ['assigned', 'unassigned'];

function on(make) {
  return async ({ assigned }, world) => {
    const { id, draft, revision } = await make(world, assigned, { stops: STOPS.slice(0, 2) });
    return { params: { id }, body: { ...draft, revision }, fileId: mediaIdOf(draft.stops[0].audio.url) };
  };
}
const onFileOf = (make) => async (cast, world) => ({ params: { id: (await on(make)(cast, world)).fileId } });

async function onPrivateWalk({ owner }, world) {
  const walk = { id: randomUUID(), ownerId: owner.id, regionId: 'porto', title: 'Mine', stops: STOPS };
  return { params: { id: (await savePrivateWalk(world.ctx, walk)).id } };
}

export const rows = [
  { endpoint: walkaboutsApi.list, allowed: SIGNED_IN, arrange: () => ({ params: { id: 'porto' } }) },
  { endpoint: walkaboutsApi.listPrivate, allowed: SIGNED_IN },
  { endpoint: walkaboutsApi.get, allowed: SIGNED_IN, arrange: on(publishWalk) },
  { endpoint: walkaboutsApi.get, allowed: [], arrange: on(saveWalk) },
  { endpoint: walkaboutsApi.get, allowed: ['owner'], arrange: onPrivateWalk },
  { endpoint: walkaboutsApi.remove, allowed: ['owner'], arrange: onPrivateWalk },
  { endpoint: walkaboutsApi.remove, allowed: ITS_EDITORS, arrange: on(publishWalk) },
  { endpoint: draftsApi.list, allowed: STAFF },
  { endpoint: draftsApi.get, allowed: [], arrange: onPrivateWalk },
  ...['get', 'save', 'preview', 'publish', 'unpublish'].map((name) => ({
    endpoint: draftsApi[name],
    allowed: ITS_EDITORS,
    arrange: on(saveWalk),
  })),
  { endpoint: draftsApi.route, allowed: STAFF, arrange: () => ({ body: { stops: [] } }) },
  {
    endpoint: draftsApi.readTrack,
    refusals: { otherRegion: 403 },
    allowed: ITS_EDITORS,
    arrange: () => ({ params: { id: 'porto' }, file: new Blob([gpx({ waypoints: STOPS })]) }),
  },
  { endpoint: audioApi.upload, allowed: STAFF, arrange: () => ({ file: new Blob([tone(1)]) }) },
  { endpoint: mediaApi.read, allowed: ITS_EDITORS, arrange: onFileOf(saveWalk) },
  { endpoint: mediaApi.read, allowed: EVERYONE, arrange: onFileOf(publishWalk) },
].map((row) => ({ ...row, staffRole: 'editor' }));
