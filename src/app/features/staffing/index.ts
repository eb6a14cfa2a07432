import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const staffing: AppFeature = {
  name: 'staffing',
  screens: [
    { path: '/saved-replies', Screen: lazy(() => import('./SavedRepliesScreen.tsx')), hidesTabs: true },
    { path: '/spoken-languages', Screen: lazy(() => import('./LanguagesScreen.tsx')), hidesTabs: true },
  ],
  slots: {
    'staffing.CoverLine': part(() => import('./CoverLine.tsx')),
    chatWaiting: part(() => import('./WaitingCover.tsx')),
    staffWork: part(() => import('./Shift.tsx')),
    staffTools: part(() => import('./ToolRows.tsx')),
    'staffing.ReplyPicker': part(() => import('./ReplyPicker.tsx')),
    signOutWarning: part(() => import('./OnDutyWarning.tsx')),
  },
};
