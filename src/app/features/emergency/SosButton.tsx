import { createContext, type ReactNode, use, useEffect } from 'react';
import { countryName } from '../../../contract/regions.ts';
import { useServices, useStore } from '../../runtime/context.ts';
import { hasStarted } from '../../runtime/started.ts';
import { Button } from '../../ui/Button.tsx';
import { followDevice, isCurrent, whereabouts } from './country.ts';
import { endLaunch, rememberForLaunch } from './launch.ts';
import { useKnownNumbers } from './numbers.ts';

/** Finding the country is work that a start should not wait for. */
const FIND_AFTER_MS = 5000;

export const IsEmergencyScreen = createContext(false);

/** Gets the numbers ready, so that they are right at once when they are needed. */
function Preparation(): ReactNode {
  const { location } = useServices().device;
  const { countryCode, from, numbers } = useKnownNumbers();

  useEffect(() => {
    const timer = setTimeout(() => isCurrent(whereabouts.get()) || followDevice(location), FIND_AFTER_MS);
    return () => clearTimeout(timer);
  }, [location]);

  useEffect(() => {
    if (!countryCode || from === 'choice') return;
    const standing = numbers?.standing === 'unconfirmed' ? ' (unconfirmed)' : '';
    rememberForLaunch(`Emergency services in ${countryName(countryCode)}${standing}`, numbers?.first ?? []);
  }, [countryCode, from, numbers]);

  return null;
}

export function SosButton(): ReactNode {
  const isStarted = useStore(hasStarted);
  useEffect(endLaunch, []);
  return (
    <>
      {isStarted && <Preparation />}
      {!use(IsEmergencyScreen) && (
        <Button look="emergency" small className="sos" to="/emergency">
          SOS
        </Button>
      )}
    </>
  );
}
