import { type ReactNode, useEffect } from 'react';
import { callAdvised } from '../../../contract/assist/escalation.ts';
import { useEngine, useEvent, useSession } from '../../runtime/context.ts';
import { draftKeyOf } from '../../runtime/draft.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import type { Session } from '../../runtime/session.ts';
import { expireSavedRequests, forgetUnlisted } from './expiry.ts';
import { DRAFT_KEY, Draft } from './form/draft.ts';
import { useOwnRequests } from './own-requests.ts';
import { createRequests } from './queries.ts';

async function resume(session: Session): Promise<void> {
  await expireSavedRequests(session);
  // The app was closed on an attempt that may have landed without the traveller's later changes.
  if ((await session.saved.get(draftKeyOf(DRAFT_KEY), Draft))?.sentAs) {
    session.engine((await import('./form/sending.ts')).createSending);
  }
}

export default function Background(): ReactNode {
  const navigation = useNavigation();
  useEngine(createRequests);
  // Keeps a request's status saved on the device, whichever screen is open when the signal goes.
  const listed = useOwnRequests().data;
  const session = useSession();
  useEffect(() => void resume(session).catch(() => undefined), [session]);
  useEffect(() => void (listed && forgetUnlisted(session, listed).catch(() => undefined)), [session, listed]);
  // The call card is on every screen, but an open sheet or the keyboard could hide it.
  useEvent(callAdvised, ({ conversationId }) => navigation.open(`/chat/${conversationId}`));
  return null;
}
