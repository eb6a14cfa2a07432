import { cafeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useUser } from '../../../runtime/context.ts';
import { Empty } from '../../../ui/feedback/States.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { CATEGORIES } from '../categories.ts';
import { useAccept, useQueue } from '../queries.ts';
import { WaitingList } from './WaitingList.tsx';

export function Queue({ onOpen }: { onOpen(id: string): void }): ReactNode {
  // Operators have a queue of requests above this one.
  const isOneOfTwo = useUser().role === 'operator';
  return (
    <Section title={isOneOfTwo ? 'Chat queue' : 'Queue'}>
      <WaitingList
        queue={useQueue()}
        accept={useAccept(onOpen)}
        describe={({ category, question, queuedAt, returnReason }) => ({
          icon: CATEGORIES[category].icon,
          tone: CATEGORIES[category].tone,
          title: <span className="queue-question">{question ?? CATEGORIES[category].label}</span>,
          since: queuedAt,
          note: returnReason && 'back in the queue',
        })}
        whenEmpty={
          <Empty icon={cafeOutline} title={isOneOfTwo ? 'No chat is waiting' : 'Nobody is waiting'}>
            New chats appear here by themselves.
          </Empty>
        }
      />
    </Section>
  );
}
