import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export { useTips } from './queries.ts';
export { TipRow } from './TipRow.tsx';

export const OfferTip = part(() => import('./OfferTip.tsx'));

export const tips: AppFeature = {
  name: 'tips',
  screens: [{ path: '/staff/tips', Screen: lazy(() => import('./TipsScreen.tsx')) }],
  slots: {
    background: part(() => import('./TipsBackground.tsx')),
    staffTools: part(() => import('./TipsRow.tsx')),
  },
};
