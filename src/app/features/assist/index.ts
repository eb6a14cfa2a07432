import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export { useHeldRequests } from './own-requests.ts';

export const assist: AppFeature = {
  name: 'assist',
  screens: [{ path: '/assist/:id', Screen: lazy(() => import('./status/RequestScreen.tsx')), hidesTabs: true }],
  slots: {
    background: part(() => import('./Background.tsx')),
    banner: part(() => import('./escalation/CallAdvice.tsx')),
    'assist.AskForHelp': part(() => import('./form/AskForHelp.tsx')),
    askTop: part(() => import('./status/LiveRequest.tsx')),
    'assist.ChatTop': part(() => import('./ChatTop.tsx')),
    chatWaiting: part(() => import('./WaitingNumbers.tsx')),
    staffWork: part(() => import('./operator/OperatorDesk.tsx')),
  },
};
