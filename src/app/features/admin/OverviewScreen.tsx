import { sortBy } from 'es-toolkit';
import { alertCircleOutline, barChartOutline, documentTextOutline, earthOutline, peopleOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ROLE_NAMES } from '../../../contract/account.ts';
import type { QueueDuty } from '../../../contract/admin.ts';
import { ANSWERING_ROLE } from '../../../contract/chat.ts';
import { emergencyApi } from '../../../contract/emergency.ts';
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

function QueueRow({ queue }: { queue: QueueDuty }): ReactNode {
  const { regionId, category, staff, waiting } = queue;
  const { clock, zoneNote } = useTimes(regionId);
  const people = staff.map(({ id, displayName, endsAt }) => (
    <span key={id} className="duty-person">
      <bdi>{displayName}</bdi> · until {clock(endsAt)} {zoneNote}
    </span>
  ));
  return (
    <Row
      title={`${ROLE_NAMES[ANSWERING_ROLE[category]]()}s`}
      detail={staff.length > 0 && people}
      end={
        <>
          {staff.length > 0 ? (
            <Badge tone="good">{staff.length} on duty</Badge>
          ) : (
            <Badge tone="caution">Nobody on duty</Badge>
          )}
          {waiting > 0 &&
            (isUncovered(queue) ? <strong className="duty-uncovered">{waiting} waiting</strong> : `${waiting} waiting`)}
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
    <Section title="On duty now">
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
      Check
    </Button>
  );
  return (
    <Notice tone="caution" icon={alertCircleOutline} action={action}>
      Please confirm the emergency numbers for {area.name}
      {others.length > 0 && ` and ${others.length} more`}.
    </Notice>
  );
}

export default function OverviewScreen(): ReactNode {
  return (
    <AdminScreen title="Administration" back="/profile">
      <Unconfirmed />
      <List>
        <Row icon={peopleOutline} title="Staff" detail="Roles and duty regions" to="/admin/staff" />
        <Row icon={earthOutline} title="Regions" detail="Map data and emergency numbers" to="/admin/regions" />
        <Row icon={barChartOutline} title="Reports" detail="Waits, ratings and uncovered hours" to="/admin/report" />
        <Row icon={documentTextOutline} title="Audit log" detail="Who changed what" to="/admin/audit-log" />
      </List>
      <OnDutyNow />
    </AdminScreen>
  );
}
