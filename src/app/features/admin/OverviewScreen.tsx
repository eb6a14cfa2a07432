import { sortBy } from 'es-toolkit';
import { alertCircleOutline, barChartOutline, documentTextOutline, earthOutline, peopleOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import type { QueueDuty } from '../../../contract/admin.ts';
import type { ChatCategory } from '../../../contract/chat.ts';
import { emergencyApi } from '../../../contract/emergency.ts';
import { msg, t, type Words } from '../../../contract/language/words.ts';
import { POLL_INTERVAL_MS } from '../../../contract/realtime.ts';
import { useApi } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge, Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { useRegions, useTimes } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';
import { isUncovered, useDuty } from './queries.ts';

const ANSWERERS: Record<ChatCategory, Words> = {
  local: msg('Local experts'),
  medical: msg('Medical experts'),
  roadside: msg('Assistance operators'),
};

function QueueRow({ queue }: { queue: QueueDuty }): ReactNode {
  const { regionId, category, staff, waiting } = queue;
  const { clock, zoneNote } = useTimes(regionId);
  const queued = t('{count, plural, one {# waiting} other {# waiting}}', { count: waiting });
  const people = staff.map(({ id, displayName, endsAt }) => (
    <span key={id} className="duty-person">
      <bdi>{displayName}</bdi> · {t('until {time} [end of a shift]', { time: clock(endsAt) })} {zoneNote}
    </span>
  ));
  return (
    <Row
      title={ANSWERERS[category]()}
      detail={staff.length > 0 && people}
      end={
        <>
          {staff.length > 0 ? (
            <Badge tone="good">
              {t('{count, plural, one {# on duty} other {# on duty}}', { count: staff.length })}
            </Badge>
          ) : (
            <Badge tone="caution">{t('Nobody on duty')}</Badge>
          )}
          {waiting > 0 && (isUncovered(queue) ? <strong className="duty-uncovered">{queued}</strong> : queued)}
        </>
      }
    />
  );
}

function OnDutyNow(): ReactNode {
  const duty = useDuty();
  const regions = useRegions().data ?? [];
  const needsStaff = (id: string): boolean =>
    duty.data?.some((queue) => queue.regionId === id && isUncovered(queue)) ?? false;
  const isShown = useIsShown();
  // No event tells an administrator of each chat that joins or leaves a queue.
  const refresh = useEffectEvent(duty.retry);
  useEffect(() => {
    const timer = isShown ? setInterval(() => refresh(), POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isShown]);
  return (
    <Section title={t('On duty now')}>
      <Failure error={duty.data && duty.error} />
      <Loaded from={duty}>
        {(queues) =>
          sortBy(regions, [({ id }) => !needsStaff(id)]).map(({ id, name }) => (
            <div key={id} className="duty stack">
              <h3>{name}</h3>
              <List>
                {queues.map((queue) => queue.regionId === id && <QueueRow key={queue.category} queue={queue} />)}
              </List>
            </div>
          ))
        }
      </Loaded>
    </Section>
  );
}

function Unconfirmed(): ReactNode {
  const [area, ...others] = useApi(emergencyApi.areas, {}).data?.items.filter(({ confirmed }) => !confirmed) ?? [];
  if (!area) return null;
  const action = (
    <Button small look="quiet" to={`/admin/regions/${area.id}`}>
      {t('Check [verb]')}
    </Button>
  );
  return (
    <Notice tone="caution" icon={alertCircleOutline} action={action}>
      {others.length > 0
        ? t('Please confirm the emergency numbers for {city} and {count, plural, one {# more} other {# more}}.', {
            city: area.name,
            count: others.length,
          })
        : t('Please confirm the emergency numbers for {city}.', { city: area.name })}
    </Notice>
  );
}

export default function OverviewScreen(): ReactNode {
  return (
    <AdminScreen title={t('Administration')} back="/profile">
      <Unconfirmed />
      <List>
        <Row icon={peopleOutline} title={t('Staff')} detail={t('Roles and duty regions')} to="/admin/staff" />
        <Row
          icon={earthOutline}
          title={t('Regions')}
          detail={t('Map data and emergency numbers')}
          to="/admin/regions"
        />
        <Row
          icon={barChartOutline}
          title={t('Reports [statistics]')}
          detail={t('Waits, ratings and uncovered hours')}
          to="/admin/report"
        />
        <Row icon={documentTextOutline} title={t('Audit log')} detail={t('Who changed what')} to="/admin/audit-log" />
      </List>
      <OnDutyNow />
    </AdminScreen>
  );
}
