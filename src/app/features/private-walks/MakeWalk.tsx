import { footstepsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { MIN_WALK_STOPS, type privateWalksApi } from '../../../contract/private-walks.ts';
import { MINUTE_MS } from '../../../contract/values/time.ts';
import { walkaboutPath } from '../../../contract/walkabouts.ts';
import { useAction } from '../../runtime/action.ts';
import { useIsOnline, useSession } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { usePosition } from '../../runtime/position.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { receivePrivateWalk } from '../walkabouts/index.ts';

const RENEW_POSITION_MS = MINUTE_MS;

interface MakeWalkProps {
  endpoint: (typeof privateWalksApi)[keyof typeof privateWalksApi];
  id: string;
  placeCount: number;
}

export function MakeWalk({ endpoint, id, placeCount }: MakeWalkProps): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { fix } = usePosition(RENEW_POSITION_MS, useIsShown());
  const make = useAction(async () => {
    const walk = await session.api(endpoint, {
      params: { id },
      body: { start: fix && { lat: fix.lat, lon: fix.lon } },
    });
    await receivePrivateWalk(session, walk);
    navigation.open(walkaboutPath(walk.id));
  });
  if (placeCount < MIN_WALK_STOPS) return null;
  return (
    <>
      <Button look="outline" icon={footstepsOutline} disabled={!isOnline} busy={make.isBusy} onClick={make.run}>
        {t('{count, plural, one {Make a walk of this place} other {Make a walk of these # places}}', {
          count: placeCount,
        })}
      </Button>
      {!isOnline && <p className="soft">{t('Making a walk needs a connection. Those made before are in Profile.')}</p>}
      <Failure error={make.error} />
    </>
  );
}
