import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { draftsApi } from '../../src/contract/walkabouts/drafts.ts';
import { convertAudio } from '../../src/server/features/audio/convert.ts';
import { storeRecording } from '../../src/server/features/audio/index.ts';

/** About 200 m apart. */
export const STOPS = [
  { title: 'São Bento', lat: 41.14567, lon: -8.61093 },
  { title: 'Cathedral', lat: 41.1428, lon: -8.6118 },
  { title: 'Ribeira', lat: 41.14075, lon: -8.61305 },
];

/** A tone as a WAV file. */
export const tone = (seconds) =>
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', `sine=d=${seconds}:r=8000`, '-f', 'wav', '-'], {
    maxBuffer: 1e9,
  });

const converted = memoize((seconds) => convertAudio(tone(seconds)));

/** Each stop's audio is a second longer than the one before, so that no two are the same. */
export async function saveWalk(world, editor, { seconds = 1, stops = STOPS, ...rest } = {}) {
  const spoken = await Promise.all(
    stops.map(async (stop, index) => ({
      transcript: `About ${stop.title}.`,
      audio: await storeRecording(world.ctx, editor.id, await converted(seconds + index)),
      ...stop,
    })),
  );
  const body = { title: 'Down to the river', stops: spoken, revision: 0, ...rest };
  return editor.api(draftsApi.save, { params: { id: randomUUID() }, body });
}

export const publish = (editor, { id, revision }) =>
  editor.api(draftsApi.publish, { params: { id }, body: { revision } });

export const change = (editor, { id, revision, draft }, changes) =>
  editor.api(draftsApi.save, { params: { id }, body: { ...draft, ...changes, revision } });

export async function publishWalk(world, editor, options = {}) {
  return publish(editor, await saveWalk(world, editor, options));
}

export function gpx({ waypoints = [], segments = [] }) {
  const at = ({ lat, lon }) => `lat="${lat}" lon="${lon}"`;
  const points = waypoints.map((each) => `<wpt ${at(each)}><name>${each.title}</name></wpt>\n`).join('');
  const track = segments.map((each) => `<trkseg>${each.map((point) => `<trkpt ${at(point)}/>`).join('')}</trkseg>`);
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${points}<trk><name>Recorded walk</name>${track.join('')}</trk></gpx>`;
}
