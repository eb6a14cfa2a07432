import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';
import { EmergencyScreen } from './EmergencyScreen.tsx';
import { SosButton } from './SosButton.tsx';

export { useServiceAreas } from './areas.ts';
export { followPosition } from './country.ts';
export { CallButton, EmergencyNumbers } from './Numbers.tsx';

/** The administrator's form for one region's numbers and service radius. */
export const ConfirmNumbers = lazy(() => import('./ConfirmNumbers.tsx'));

export { useKnownNumbers } from './numbers.ts';
export { UncoveredCity } from './UncoveredCity.tsx';

export const emergency: AppFeature = {
  name: 'emergency',
  screens: [{ path: '/emergency', Screen: EmergencyScreen, for: 'anyone', hidesTabs: true }],
  slots: { 'emergency.SosButton': SosButton },
};
