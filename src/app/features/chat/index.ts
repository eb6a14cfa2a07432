import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';
import { AskScreen } from './AskScreen.tsx';

export { useAskExpert, useAskLocal } from './ask-local.ts';
export type { Question } from './drafts.ts';
export { WaitingList } from './WaitingList.tsx';

export const TabBadge = part(() => import('./TabBadge.tsx'));

export const chat: AppFeature = {
  name: 'chat',
  screens: [
    { path: '/ask', Screen: AskScreen },
    { path: '/staff', Screen: lazy(() => import('./StaffScreen.tsx')) },
    { path: '/chat/:id', Screen: lazy(() => import('./ChatScreen.tsx')), hidesTabs: true },
  ],
  slots: {
    background: part(() => import('./ChatBackground.tsx')),
    signOutWarning: part(() => import('./UnsentWarning.tsx')),
  },
};
