import { createContext, type ReactNode, use, useEffect } from 'react';
import { countryName } from '../../../contract/regions.ts';
import { useServices } from '../../runtime/context.ts';
import { Button } from '../../ui/Button.tsx';
import { followDevice, isCurrent, whereabouts } from './country.ts';
import { endLaunch, rememberForLaunch } from './launch.ts';
import { useKnownNumbers } from './numbers.ts';

/** Finding the country is work that a start should not wait for. */
const FIND_AFTER_MS = 5000;

export const IsEmergencyScreen = createContext(false);

/** It also gets the numbers ready, so that they are right at once when they are needed. */
export function SosButton(): ReactNode {
  const { location } = useServices().device;
  const { countryCode, from, numbers } = useKnownNumbers();

  useEffect(() => {
    endLaunch();
    const timer = setTimeout(() => isCurrent(whereabouts.get()) || followDevice(location), FIND_AFTER_MS);
    return () => clearTimeout(timer);
  }, [location]);

  useEffect(() => {
    if (!countryCode || from === 'choice') return;
    const standing = numbers?.standing === 'unconfirmed' ? ' (unconfirmed)' : '';
    rememberForLaunch(`Emergency services in ${countryName(countryCode)}${standing}`, numbers?.first ?? []);
  }, [countryCode, from, numbers]);

  if (use(IsEmergencyScreen)) return null;
  return (
    <Button look="emergency" small className="sos" to="/emergency">
      SOS
    </Button>
  );
}
