import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const privacy: AppFeature = {
  name: 'privacy',
  screens: [
    { path: '/delete-account', Screen: lazy(() => import('./DeleteScreen.tsx')), for: 'anyone', hidesTabs: true },
  ],
  slots: { accountRows: part(() => import('./PrivacyRows.tsx')) },
};
