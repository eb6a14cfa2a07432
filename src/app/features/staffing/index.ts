import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export const staffing: AppFeature = {
  name: 'staffing',
  screens: [{ path: '/saved-replies', Screen: lazy(() => import('./SavedRepliesScreen.tsx')), hidesTabs: true }],
  slots: {
    askButton: lazy(() => import('./CoverLine.tsx')),
    chatWaiting: lazy(() => import('./WaitingCover.tsx')),
    staffWork: lazy(() => import('./Shift.tsx')),
    staffTools: lazy(() => import('./SavedRepliesRow.tsx')),
    expertTools: lazy(() => import('./ReplyPicker.tsx')),
    signOutWarning: lazy(() => import('./OnDutyWarning.tsx')),
  },
};
