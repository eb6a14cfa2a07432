import { type ReactNode, useEffect } from 'react';
import { callAdvised } from '../../../contract/assist/escalation.ts';
import { useEngine, useEvent, useSession } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { expireSavedRequests } from './expiry.ts';
import { createRequests, useOwnRequests } from './queries.ts';

export default function Background(): ReactNode {
  const navigation = useNavigation();
  useEngine(createRequests);
  // Keeps a request's status saved on the device, whichever screen is open when the signal goes.
  useOwnRequests();
  const session = useSession();
  useEffect(() => void expireSavedRequests(session).catch(() => undefined), [session]);
  // The call card must not wait behind another screen.
  useEvent(callAdvised, ({ conversationId }) => navigation.open(`/chat/${conversationId}`));
  return null;
}
