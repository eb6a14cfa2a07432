import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';
import { AskScreen } from './ask/AskScreen.tsx';

export { useAskExpert, useAskLocal } from './ask/ask-local.ts';
export type { Question } from './on-device/drafts.ts';
export { WaitingList } from './staff/WaitingList.tsx';

export const TabBadge = part(() => import('./ask/TabBadge.tsx'));

export const chat: AppFeature = {
  name: 'chat',
  screens: [
    { path: '/ask', Screen: AskScreen },
    { path: '/staff', Screen: lazy(() => import('./staff/StaffScreen.tsx')) },
    { path: '/chat/:id', Screen: lazy(() => import('./conversation/ChatScreen.tsx')), hidesTabs: true },
  ],
  slots: {
    background: part(() => import('./ChatBackground.tsx')),
    signOutWarning: part(() => import('./on-device/UnsentWarning.tsx')),
  },
};
