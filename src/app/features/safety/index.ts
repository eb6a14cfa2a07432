import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';
import { SuspensionNotice } from './SuspensionNotice.tsx';

export const BlockSheet = lazy(() => import('./BlockSheet.tsx'));
export const ReportSheet = lazy(() => import('./ReportSheet.tsx'));
export { SuspensionNotice };

export const safety: AppFeature = {
  name: 'safety',
  screens: [
    { path: '/reports', Screen: lazy(() => import('./ReportsScreen.tsx')), hidesTabs: true },
    { path: '/blocked', Screen: lazy(() => import('./BlockedScreen.tsx')), hidesTabs: true },
    { path: '/terms', Screen: lazy(() => import('./TermsScreen.tsx')), for: 'anyone', hidesTabs: true },
  ],
  slots: {
    askTop: SuspensionNotice,
    signUp: lazy(() => import('./TermsNote.tsx')),
    chatActions: lazy(() => import('./ChatSafety.tsx')),
    staffTools: lazy(() => import('./ReportsRow.tsx')),
    profileRows: lazy(async () => ({ default: (await import('./ReportsRow.tsx')).AdministratorsRow })),
    profileSections: SuspensionNotice,
    accountRows: lazy(() => import('./SafetyRows.tsx')),
  },
};
