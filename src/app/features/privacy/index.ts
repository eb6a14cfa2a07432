import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export const privacy: AppFeature = {
  name: 'privacy',
  screens: [
    { path: '/delete-account', Screen: lazy(() => import('./DeleteScreen.tsx')), for: 'anyone', hidesTabs: true },
  ],
  slots: { accountRows: lazy(() => import('./PrivacyRows.tsx')) },
};
