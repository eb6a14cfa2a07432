import { flagOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Count } from '../../ui/feedback/Notice.tsx';
import { Row } from '../../ui/layout/List.tsx';
import { useReports } from './queue.ts';

function QueueRow({ detail }: { detail: string }): ReactNode {
  const { posts, users } = useReports();
  const waiting = (posts.data?.length ?? 0) + (users.data?.length ?? 0);
  const count = waiting > 0 && <Count value={waiting} of={t('waiting [after a number]')} />;
  return (
    <Row
      icon={flagOutline}
      title={t('Report queue [complaints that wait for an editor]')}
      detail={detail}
      to="/reports"
      end={count}
    />
  );
}

export default function ReportsRow(): ReactNode {
  return useUser().role === 'editor' && <QueueRow detail={t('Posts, users and chats')} />;
}

/** In Profile, since an administrator need not have a Staff tab. */
export function AdministratorsRow(): ReactNode {
  const { admin, role } = useUser();
  return admin && role !== 'editor' && <QueueRow detail={t('For regions with no editor')} />;
}
