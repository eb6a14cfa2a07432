import { documentTextOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { type AuditEntry, adminApi } from '../../../contract/admin.ts';
import { usePages } from '../../runtime/queries.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, ShowMore } from '../../ui/layout/List.tsx';
import { useRegion, useTimes } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';

function Entry({ at, summary, actorName, userName, regionId }: AuditEntry): ReactNode {
  const moment = useTimes().moment(at);
  const region = useRegion(regionId ?? '');
  const title = (
    <>
      {userName && <bdi className="audit-subject">{userName}</bdi>}
      <span className="audit-summary">{summary}</span>
    </>
  );
  return (
    <Row title={title} detail={[moment, region?.name, `by ${actorName ?? 'the server'}`].filter(Boolean).join(' · ')} />
  );
}

export default function AuditScreen(): ReactNode {
  const log = usePages(adminApi.auditLog, {}, { live: true });
  return (
    <AdminScreen title="Audit log">
      <Loaded from={log}>
        {(entries) => (
          <>
            {entries.length === 0 && (
              <Empty icon={documentTextOutline} title="Nothing is logged yet">
                Changes to staff and regions, escalations and uncovered queues appear here.
              </Empty>
            )}
            <List>
              {entries.map((entry) => (
                <Entry key={entry.id} {...entry} />
              ))}
            </List>
            <ShowMore of={log} />
          </>
        )}
      </Loaded>
    </AdminScreen>
  );
}
