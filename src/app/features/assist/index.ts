import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export { useHeldRequests } from './own-requests.ts';

export const assist: AppFeature = {
  name: 'assist',
  screens: [{ path: '/assist/:id', Screen: lazy(() => import('./RequestScreen.tsx')), hidesTabs: true }],
  slots: {
    background: lazy(() => import('./Background.tsx')),
    banner: lazy(() => import('./CallAdvice.tsx')),
    emergencyHelp: lazy(() => import('./AskForHelp.tsx')),
    askTop: lazy(() => import('./LiveRequest.tsx')),
    chatTop: lazy(() => import('./ChatTop.tsx')),
    chatWaiting: lazy(() => import('./WaitingNumbers.tsx')),
    staffWork: lazy(() => import('./OperatorDesk.tsx')),
  },
};
