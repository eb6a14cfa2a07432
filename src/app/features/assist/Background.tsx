import { useIonRouter } from '@ionic/react';
import type { ReactNode } from 'react';
import { callAdvised } from '../../../contract/assist/escalation.ts';
import { useEngine, useEvent } from '../../runtime/context.ts';
import { createRequests, useOwnRequests } from './queries.ts';

export default function Background(): ReactNode {
  const router = useIonRouter();
  useEngine(createRequests);
  // Keeps a request's status saved on the device, whichever screen is open when the signal goes.
  useOwnRequests();
  // The call card must not wait behind another screen.
  useEvent(callAdvised, ({ conversationId }) => {
    const chat = `/chat/${conversationId}`;
    if (![chat, '/emergency'].includes(location.pathname)) router.push(chat);
  });
  return null;
}
