import { personOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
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
  const [subtitle, back] = role === 'editor' ? [region?.name, '/staff'] : [t('Regions with no editor'), '/profile'];
  return (
    <Screen title={t('Report queue [complaints that wait for an editor]')} subtitle={subtitle} back={back}>
      <Queue title={t('Posts')} of={posts} whenEmpty={t('No post is waiting.')}>
        {(items) => items.map((post) => <ReportedPostCard key={post.id} post={post} />)}
      </Queue>
      <Queue title={t('Users and chats')} of={users} whenEmpty={t('No user or chat is waiting.')}>
        {(items) => items.map((report) => <UserReportCard key={report.id} report={report} />)}
      </Queue>
      <Queue title={t('Suspended [heading of a list of users]')} of={suspended} whenEmpty={t('Nobody is suspended.')}>
        {(people) => (
          <List>
            {people.map(({ id, displayName, reason }) => (
              <Row
                key={id}
                icon={personOutline}
                tone="plain"
                title={displayName}
                detail={<bdi>{reason}</bdi>}
                action={
                  <ActionButton aria-label={t('Reinstate {name}', { name: displayName })} work={() => reinstate(id)}>
                    {t('Reinstate')}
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
