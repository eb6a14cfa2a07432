import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

const controls = () => import('./Controls.tsx');

export const notifications: AppFeature = {
  name: 'notifications',
  slots: {
    background: lazy(() => import('./NotificationsBackground.tsx')),
    profileSections: lazy(async () => ({ default: (await controls()).NotificationsSwitch })),
    chatWaiting: lazy(async () => ({ default: (await controls()).OfferWhileWaiting })),
    staffWork: lazy(async () => ({ default: (await controls()).OfferOnDuty })),
  },
};
