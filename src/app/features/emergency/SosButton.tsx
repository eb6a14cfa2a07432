import { createContext, type ReactNode, use } from 'react';
import { Button } from '../../ui/Button.tsx';
import { useServiceAreas } from './areas.ts';
import { useBrowsedRegionId } from './numbers.ts';

export const IsEmergencyScreen = createContext(false);

export function SosButton(): ReactNode {
  // Saves the region's country and confirmed numbers while there is a connection.
  useServiceAreas(useBrowsedRegionId());
  if (use(IsEmergencyScreen)) return null;
  return (
    <Button look="emergency" small className="sos" to="/emergency">
      SOS
    </Button>
  );
}
