import { mapOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useState } from 'react';
import { shownName } from '../../../../contract/account.ts';
import { assistApi, isLive, type WaitingRequest } from '../../../../contract/assist.ts';
import { distanceM, formatDistance } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { centreOf, type Region } from '../../../../contract/regions.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useUser } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { usePages } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { List, Section } from '../../../ui/layout/List.tsx';
import { WaitingList } from '../../chat/index.ts';
import { MapView } from '../../map/index.ts';
import { useRegion, useTimes } from '../../regions/index.ts';
import { EscalationList } from '../escalation/EscalationList.tsx';
import { useOwnRequests } from '../own-requests.ts';
import { createRequests } from '../queries.ts';
import { RequestRow } from '../status/RequestRow.tsx';
import { TYPES } from '../words.ts';

const RECENT_SHOWN = 3;

function QueueMap({ region, waiting }: { region: Region; waiting: WaitingRequest[] }): ReactNode {
  const own = useOwnRequests().data;
  const pins = useMemo(
    () =>
      [...waiting, ...(own?.filter(isLive) ?? [])].map(({ id, lat, lon, type }) => ({
        id,
        lat,
        lon,
        ...TYPES[type],
        label: TYPES[type].label(),
        category: 'pin',
      })),
    [waiting, own],
  );
  return (
    <>
      <MapView
        label={t('Waiting requests, and yours')}
        regionId={region.id}
        centre={centreOf(region)}
        fit={[centreOf(region), ...pins]}
        pins={pins}
        fallback={<p>{t('The map can’t be shown here. The list gives each request’s distance.')}</p>}
      />
      <p className="soft">{t('A waiting request shows to about a kilometre, until you accept it.')}</p>
    </>
  );
}

function Waiting({ region }: { region: Region }): ReactNode {
  const navigation = useNavigation();
  const requests = useEngine(createRequests);
  const queue = usePages(assistApi.queue, {}, { live: true });
  const [hasMap, setHasMap] = useState(false);
  const accept = useAction(async (id: string) => {
    await requests.setStatus(id, { status: 'accepted' }).finally(queue.retry);
    navigation.open(`/assist/${id}`);
  });
  const toggle = (
    <Button look="quiet" small icon={mapOutline} aria-expanded={hasMap} onClick={() => setHasMap(!hasMap)}>
      {hasMap ? t('Hide map') : t('Show map')}
    </Button>
  );
  return (
    <Section title={t('Requests')} action={toggle}>
      {hasMap && queue.data && <QueueMap region={region} waiting={queue.data} />}
      <WaitingList
        queue={queue}
        accept={accept}
        describe={({ type, createdAt, isOverdue, ...position }) => ({
          icon: TYPES[type].icon,
          tone: TYPES[type].tone,
          title: TYPES[type].label(),
          since: createdAt,
          note: isOverdue
            ? t('its operator is not answering [said of a request]')
            : t('about {distance} from the centre', {
                distance: formatDistance(Math.max(1000, distanceM(centreOf(region), position))),
              }),
        })}
        whenEmpty={<p className="soft">{t('No request is waiting. New ones appear here by themselves.')}</p>}
      />
    </Section>
  );
}

function Handled({ region }: { region: Region }): ReactNode {
  const times = useTimes(region.id);
  const shown = useOwnRequests().data?.filter((request, index) => isLive(request) || index < RECENT_SHOWN);
  if (!shown?.length) return null;
  return (
    <Section title={t('Your requests')}>
      <List>
        {shown.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            detail={`${shownName(request.travellerName)} · ${times.moment(request.createdAt)}`}
          />
        ))}
      </List>
    </Section>
  );
}

export default function OperatorDesk(): ReactNode {
  const { role, dutyRegionId } = useUser();
  const region = useRegion(dutyRegionId ?? '');
  if (role !== 'operator' || !region) return null;
  return (
    <>
      <EscalationList />
      <Waiting region={region} />
      <Handled region={region} />
    </>
  );
}
