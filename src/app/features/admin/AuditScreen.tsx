import { documentTextOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { shownName } from '../../../contract/account.ts';
import { type AuditEntry, adminApi } from '../../../contract/admin.ts';
import { t } from '../../../contract/language/words.ts';
import { usePages } from '../../runtime/queries.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, ShowMore } from '../../ui/layout/List.tsx';
import { useRegion, useTimes } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';

function Entry({ at, summary, actorName, userName, regionId }: AuditEntry): ReactNode {
  const moment = useTimes().moment(at);
  const region = useRegion(regionId ?? '');
  const actor =
    actorName === null ? t('by the server [who did it]') : t('by {name} [who did it]', { name: shownName(actorName) });
  const title = (
    <>
      {userName && <bdi className="audit-subject">{shownName(userName)}</bdi>}
      <span className="audit-summary">{summary}</span>
    </>
  );
  return <Row title={title} detail={[moment, region?.name, actor].filter(Boolean).join(' · ')} />;
}

export default function AuditScreen(): ReactNode {
  const log = usePages(adminApi.auditLog, {}, { live: true });
  return (
    <AdminScreen title={t('Audit log')}>
      <Loaded from={log}>
        {(entries) => (
          <>
            {entries.length === 0 && (
              <Empty icon={documentTextOutline} title={t('Nothing is logged yet')}>
                {t('Changes to staff and regions, escalations and uncovered queues appear here.')}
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
