import { currentVoice } from '../../../../contract/language/words.ts';
import { Problem } from '../../../../contract/problem.ts';
import { walkIn } from '../../../../contract/walkabouts/languages.ts';
import { type Walkabout, walkaboutPath, walkaboutsApi } from '../../../../contract/walkabouts.ts';
import { queryKeyOf } from '../../../runtime/queries.ts';
import type { Session } from '../../../runtime/session.ts';
import { type Programme, programmeOf } from './programme.ts';

const WALKS_PATH = walkaboutPath('');

/** Screens that show the walk get it too. */
export async function fetchWalk({ api, queries }: Session, id: string): Promise<Walkabout> {
  const input = { params: { id } };
  const walk = await api(walkaboutsApi.get, input);
  queries.setQueryData(queryKeyOf(walkaboutsApi.get, input), walk);
  return walkIn(walk, currentVoice().language);
}

export const isGone = (error: unknown): boolean => error instanceof Problem && error.status === 404;

async function isOnDevice({ device }: Session, { fileNames }: Programme): Promise<boolean> {
  const stored = fileNames.length > 0 ? await (await device.files()).names() : [];
  return stored.length > 0 && fileNames.every((name) => stored.includes(name));
}

/** What has taken a stream's place, if anything has. The programme itself is the answer when nothing more is known. */
export async function latestOf(session: Session, programme: Programme): Promise<Programme | 'withdrawn'> {
  const { path, streamUrl } = programme;
  try {
    if (!streamUrl || (await isOnDevice(session, programme))) return programme;
    if (path.startsWith(WALKS_PATH))
      return programmeOf(await fetchWalk(session, decodeURIComponent(path.slice(WALKS_PATH.length))), path);
    const { status } = await fetch(session.serverUrl + streamUrl, { method: 'HEAD', cache: 'no-store' });
    return status === 401 || status === 404 ? 'withdrawn' : programme;
  } catch (error) {
    return isGone(error) ? 'withdrawn' : programme;
  }
}
