import { type AssistRequest, assistApi } from '../../../contract/assist.ts';
import { isPastRetention } from '../../../contract/retention.ts';
import { reviseSavedReplies } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';

/** Erases from the device the requests that the server erases by now. */
export async function expireSavedRequests(session: Session): Promise<void> {
  const isKept = ({ endedAt }: AssistRequest): boolean =>
    !isPastRetention(endedAt, session.settings, session.connection.now());
  await Promise.all([
    reviseSavedReplies(session, assistApi.get, (request) => (isKept(request) ? request : undefined)),
    reviseSavedReplies(session, assistApi.list, (page) => ({ ...page, items: page.items.filter(isKept) })),
  ]);
}
