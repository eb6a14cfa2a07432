import { type Walkabout, walkaboutPath, walkaboutsApi } from '../../../contract/walkabouts.ts';
import { draftKeyOf } from '../../runtime/draft.ts';
import { queryKeyOf, refetch } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { createDownloads } from './downloads/downloads.ts';

export const stopKeyOf = (path: string): string => `stop of ${path}`;

/** Takes in a walk that has just been made, or made again: it is downloaded, and opens at its first stop. */
export async function receive(session: Session, walk: Walkabout): Promise<void> {
  const { id } = walk;
  session.queries.setQueryData(queryKeyOf(walkaboutsApi.get, { params: { id } }), walk);
  void refetch(session, walkaboutsApi.listPrivate);
  await session.saved.remove(draftKeyOf(stopKeyOf(walkaboutPath(id)))).catch(() => undefined);
  await session.engine(createDownloads).restart(walk);
}
