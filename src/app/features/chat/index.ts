import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';
import { AskScreen } from './AskScreen.tsx';

export { useAskExpert, useAskLocal } from './ask-local.ts';
export type { Question } from './drafts.ts';
export { WaitingList } from './WaitingList.tsx';

export const chat: AppFeature = {
  name: 'chat',
  screens: [
    { path: '/ask', Screen: AskScreen },
    { path: '/staff', Screen: lazy(() => import('./StaffScreen.tsx')) },
    { path: '/chat/:id', Screen: lazy(() => import('./ChatScreen.tsx')), hidesTabs: true },
  ],
  slots: {
    background: lazy(() => import('./ChatBackground.tsx')),
    homeTabBadge: lazy(() => import('./TabBadge.tsx')),
    signOutWarning: lazy(() => import('./UnsentWarning.tsx')),
  },
};
