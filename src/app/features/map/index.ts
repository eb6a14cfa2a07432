import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export const map: AppFeature = {
  name: 'map',
  screens: [{ path: '/map', Screen: lazy(() => import('./MapScreen.tsx')) }],
  slots: { profileSections: lazy(() => import('./SavedMaps.tsx')) },
};
