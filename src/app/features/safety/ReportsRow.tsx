import { flagOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useUser } from '../../runtime/context.ts';
import { Count } from '../../ui/feedback/Notice.tsx';
import { Row } from '../../ui/layout/List.tsx';
import { useReports } from './queue.ts';

function QueueRow({ detail }: { detail: string }): ReactNode {
  const { posts, users } = useReports();
  const waiting = (posts.data?.length ?? 0) + (users.data?.length ?? 0);
  const count = waiting > 0 && <Count value={waiting} of="waiting" />;
  return <Row icon={flagOutline} title="Report queue" detail={detail} to="/reports" end={count} />;
}

export default function ReportsRow(): ReactNode {
  return useUser().role === 'editor' && <QueueRow detail="Posts, users and chats" />;
}

/** In Profile, since an administrator need not have a Staff tab. */
export function AdministratorsRow(): ReactNode {
  const { admin, role } = useUser();
  return admin && role !== 'editor' && <QueueRow detail="For regions with no editor" />;
}
