import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export { listSavedStreets, planStreets, removeStreets, type StreetsPlan } from './saved-streets.ts';
export { MapView } from './view/MapView.tsx';
export { PositionPicker } from './view/PositionPicker.tsx';
export const map: AppFeature = {
  name: 'map',
  screens: [{ path: '/map', Screen: lazy(() => import('./MapScreen.tsx')) }],
  slots: { profileSections: part(() => import('./SavedMaps.tsx')) },
};
