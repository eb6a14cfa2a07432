import { createContext, type ReactNode, use, useEffect } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useServices, useStore } from '../../runtime/context.ts';
import { hasStarted } from '../../runtime/started.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { followDevice, thisMoment, whereabouts } from './country.ts';
import { ifCurrent } from './evidence.ts';
import { callText, groupsOf } from './groups.ts';
import { endLaunch, rememberForLaunch } from './launch.ts';
import { useKnownNumbers } from './numbers.ts';

/** Finding the country is work that a start should not wait for. */
const FIND_AFTER_MS = 5000;

export const IsEmergencyScreen = createContext(false);

/** Gets the numbers ready, so that they are right at once when they are needed. */
function Preparation(): ReactNode {
  const { location } = useServices().device;
  const { countries } = useKnownNumbers();

  useEffect(() => {
    const timer = setTimeout(() => ifCurrent(whereabouts.get(), thisMoment()) || followDevice(location), FIND_AFTER_MS);
    return () => clearTimeout(timer);
  }, [location]);

  useEffect(() => {
    rememberForLaunch(
      groupsOf(countries).map(({ heading, lines, isUnconfirmed }) => ({
        heading: isUnconfirmed ? t('{heading} (unconfirmed) [its emergency numbers]', { heading }) : heading,
        lines: lines.map((line) => ({ ...line, call: callText(line.number) })),
      })),
    );
  }, [countries]);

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
          {t('SOS')}
        </Button>
      )}
    </>
  );
}
