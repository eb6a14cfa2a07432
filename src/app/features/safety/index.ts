import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';
import { SuspensionNotice } from './SuspensionNotice.tsx';

export const BlockSheet = lazy(() => import('./BlockSheet.tsx'));
export const ReportSheet = lazy(() => import('./ReportSheet.tsx'));
export { SuspensionNotice };

export const TermsNote = part(() => import('./TermsNote.tsx'));

export const ChatSafety = part(() => import('./ChatSafety.tsx'));

export const safety: AppFeature = {
  name: 'safety',
  screens: [
    { path: '/reports', Screen: lazy(() => import('./ReportsScreen.tsx')), hidesTabs: true },
    { path: '/blocked', Screen: lazy(() => import('./BlockedScreen.tsx')), hidesTabs: true },
    { path: '/terms', Screen: lazy(() => import('./TermsScreen.tsx')), for: 'anyone', hidesTabs: true },
  ],
  slots: {
    askTop: SuspensionNotice,
    staffTools: part(() => import('./ReportsRow.tsx')),
    profileRows: part(async () => ({ default: (await import('./ReportsRow.tsx')).AdministratorsRow })),
    profileSections: SuspensionNotice,
    accountRows: part(() => import('./SafetyRows.tsx')),
  },
};
