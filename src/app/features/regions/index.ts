import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';
import { SwitchOffer } from './SwitchOffer.tsx';

export { useRegion, useRegionId, useRegions } from './queries.ts';
export { type Times, useTimes } from './times.ts';

const RegionPicker = lazy(() => import('./RegionPickerScreen.tsx'));

export const regions: AppFeature = {
  name: 'regions',
  screens: [
    { path: '/first-region', Screen: RegionPicker, for: 'newcomer' },
    { path: '/region', Screen: RegionPicker, hidesTabs: true },
  ],
  slots: { banner: SwitchOffer },
};
