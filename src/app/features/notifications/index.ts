import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

const controls = () => import('./Controls.tsx');

export const notifications: AppFeature = {
  name: 'notifications',
  slots: {
    background: part(() => import('./NotificationsBackground.tsx')),
    profileSections: part(async () => ({ default: (await controls()).NotificationsSwitch })),
    chatWaiting: part(async () => ({ default: (await controls()).OfferWhileWaiting })),
    staffWork: part(async () => ({ default: (await controls()).OfferOnDuty })),
  },
};
