import type { ReactNode } from 'react';
import type { City } from '../../../contract/regions.ts';
import { EmergencyNumbers } from './Numbers.tsx';

export function UncoveredCity({ city }: { city: City }): ReactNode {
  return <EmergencyNumbers of={{ countryCode: city.countryCode }} />;
}
