import { escalationApi } from '../../../contract/assist/escalation.ts';
import { type AssistRequest, assistApi } from '../../../contract/assist.ts';
import { isPastRetention, LAPSES_AFTER_MS } from '../../../contract/privacy/retention.ts';
import { expireDrafts } from '../../runtime/draft.ts';
import { reviseSavedReplies } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { DRAFT_KEY, Draft, withoutIncident } from './form/draft.ts';

/** Erases from the device the requests that the server erases by now, and old escalations, which hold a position. */
export async function expireSavedRequests(session: Session): Promise<void> {
  const isDue = (since: string | null): boolean => isPastRetention(since, session.settings, session.connection.now());
  // One that was live when this device last saw it may have ended and been erased since. While it could still be
  // waiting it stays, however short the retention: someone with no signal may need its arrival code.
  const isKept = ({ endedAt, createdAt }: AssistRequest): boolean =>
    !isDue(endedAt ?? createdAt) || (!endedAt && session.connection.now() - Date.parse(createdAt) < LAPSES_AFTER_MS);
  await Promise.all([
    expireDrafts(session, DRAFT_KEY, (key) => session.saved.revise(key, Draft, withoutIncident)),
    reviseSavedReplies(session, assistApi.get, (request) => (isKept(request) ? request : undefined)),
    reviseSavedReplies(session, assistApi.list, (page) => ({ ...page, items: page.items.filter(isKept) })),
    reviseSavedReplies(session, escalationApi.get, (reply) =>
      isDue(reply.escalation?.escalatedAt ?? null) ? undefined : reply,
    ),
    reviseSavedReplies(session, escalationApi.advice, (reply) =>
      isDue(reply.advice?.escalatedAt ?? null) ? undefined : reply,
    ),
  ]);
}

/** Erases the copies of other people's requests that are no longer this operator's to read. */
export async function forgetUnlisted(session: Session, listed: AssistRequest[]): Promise<void> {
  const me = session.user.get().id;
  await reviseSavedReplies(session, assistApi.get, (request) =>
    request.travellerId === me || listed.some(({ id }) => id === request.id) ? request : undefined,
  );
}
