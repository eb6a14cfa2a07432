import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export { useTips } from './queries.ts';
export { TipRow } from './TipRow.tsx';

export const tips: AppFeature = {
  name: 'tips',
  screens: [{ path: '/staff/tips', Screen: lazy(() => import('./TipsScreen.tsx')) }],
  slots: {
    background: lazy(() => import('./TipsBackground.tsx')),
    ownReply: lazy(() => import('./OfferTip.tsx')),
    staffTools: lazy(() => import('./TipsRow.tsx')),
  },
};
