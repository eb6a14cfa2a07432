import { personOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { safetyApi } from '../../../contract/safety.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { type FetchedPages, usePages } from '../../runtime/queries.ts';
import { Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, Section, ShowMore } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useRegion } from '../regions/index.ts';
import { ActionButton } from './ActionButton.tsx';
import { refetchReports, useReports } from './queue.ts';
import { ReportedPostCard, UserReportCard } from './ReportCards.tsx';

interface QueueProps<Item> {
  title: string;
  of: FetchedPages<Item>;
  whenEmpty: string;
  children: (items: Item[]) => ReactNode;
}

function Queue<Item>({ title, of, whenEmpty, children }: QueueProps<Item>): ReactNode {
  return (
    <Section title={title}>
      <Loaded from={of}>
        {(items) => (items.length === 0 ? <p className="soft">{whenEmpty}</p> : children(items))}
      </Loaded>
      <ShowMore of={of} />
    </Section>
  );
}

export default function ReportsScreen(): ReactNode {
  const session = useSession();
  const { posts, users } = useReports();
  const suspended = usePages(safetyApi.suspended, {}, { live: true });
  async function reinstate(id: string): Promise<void> {
    await session.api(safetyApi.reinstate, { params: { id } });
    await refetchReports(session);
  }
  const { role, dutyRegionId } = useUser();
  const region = useRegion(dutyRegionId ?? '');
  const [subtitle, back] = role === 'editor' ? [region?.name, '/staff'] : ['Regions with no editor', '/profile'];
  return (
    <Screen title="Report queue" subtitle={subtitle} back={back}>
      <Queue title="Posts" of={posts} whenEmpty="No post is waiting.">
        {(items) => items.map((post) => <ReportedPostCard key={post.id} post={post} />)}
      </Queue>
      <Queue title="Users and chats" of={users} whenEmpty="No user or chat is waiting.">
        {(items) => items.map((report) => <UserReportCard key={report.id} report={report} />)}
      </Queue>
      <Queue title="Suspended" of={suspended} whenEmpty="Nobody is suspended.">
        {(people) => (
          <List>
            {people.map(({ id, displayName, reason }) => (
              <Row
                key={id}
                icon={personOutline}
                tone="plain"
                title={displayName}
                detail={reason}
                action={
                  <ActionButton aria-label={`Reinstate ${displayName}`} work={() => reinstate(id)}>
                    Reinstate
                  </ActionButton>
                }
              />
            ))}
          </List>
        )}
      </Queue>
    </Screen>
  );
}
