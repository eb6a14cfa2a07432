import { close, navigateOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { distanceM, formatDistance } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { centreOf, isWithinReach, regionCovering } from '../../../contract/regions.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useOptionalSession, useSession, useStore } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { usePosition } from '../../runtime/position.ts';
import { createStore, type WritableStore } from '../../runtime/store.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { switchRegion, useRegion, useRegions } from './queries.ts';

const CHECK_EVERY_MS = 600_000;

/** The region that the person has chosen to keep although they are far from it. */
export function createKeptRegion(): WritableStore<string | undefined> {
  return createStore<string | undefined>(undefined);
}

function Offer(): ReactNode {
  const session = useSession();
  const region = useRegion();
  const regions = useRegions().data ?? [];
  const kept = useEngine(createKeptRegion);
  const keptId = useStore(kept);
  const change = useAction((id: string) => switchRegion(session, id));
  const { fix } = usePosition(CHECK_EVERY_MS);
  if (!region || !fix || keptId === region.id || isWithinReach(region, fix)) return null;

  const here = regionCovering(regions, fix);
  const actions = (
    <>
      <Button
        small
        look="quiet"
        busy={change.isBusy}
        {...(here ? { onClick: () => change.run(here.id) } : { to: '/region' })}
      >
        {here ? t('Switch to {city}', { city: here.name }) : t('Switch region')}
      </Button>
      <IconButton icon={close} label={t('Stay in {city}', { city: region.name })} onClick={() => kept.set(region.id)} />
    </>
  );
  return (
    <Notice banner icon={navigateOutline} action={actions}>
      {change.error
        ? messageOf(change.error)
        : t('You are {distance} from {city}.', {
            distance: formatDistance(distanceM(centreOf(region), fix)),
            city: region.name,
          })}
    </Notice>
  );
}

/** Never in the middle of a chat, a form or an emergency. */
export function SwitchOffer({ isTab }: { isTab: boolean }): ReactNode {
  return useOptionalSession() && isTab && <Offer />;
}
