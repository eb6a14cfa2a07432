import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const map: AppFeature = {
  name: 'map',
  screens: [{ path: '/map', Screen: lazy(() => import('./MapScreen.tsx')) }],
  slots: { profileSections: part(() => import('./SavedMaps.tsx')) },
};
