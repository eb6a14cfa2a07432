import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

const entries = () => import('./Entries.tsx');
const AdminRow = part(async () => ({ default: (await entries()).AdminRow }));
const UncoveredAlert = part(async () => ({ default: (await entries()).UncoveredAlert }));

export const admin: AppFeature = {
  name: 'admin',
  screens: [
    { path: '/admin', Screen: lazy(() => import('./OverviewScreen.tsx')), hidesTabs: true },
    { path: '/admin/staff', Screen: lazy(() => import('./StaffListScreen.tsx')), hidesTabs: true },
    { path: '/admin/regions', Screen: lazy(() => import('./RegionsScreen.tsx')), hidesTabs: true },
    { path: '/admin/regions/:id', Screen: lazy(() => import('./RegionScreen.tsx')), hidesTabs: true },
    { path: '/admin/report', Screen: lazy(() => import('./ReportScreen.tsx')), hidesTabs: true },
    { path: '/admin/audit-log', Screen: lazy(() => import('./AuditScreen.tsx')), hidesTabs: true },
  ],
  slots: {
    profileRows: AdminRow,
    staffTools: AdminRow,
    askTop: UncoveredAlert,
    staffWork: UncoveredAlert,
    // The first administrator gets no further than the picker until there is a region.
    regionPicker: part(() => import('./FirstRegion.tsx')),
  },
};
