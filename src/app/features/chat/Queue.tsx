import { cafeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useUser } from '../../runtime/context.ts';
import { useNow } from '../../runtime/now.ts';
import { Button } from '../../ui/Button.tsx';
import { List, Row, Section, ShowMore } from '../../ui/List.tsx';
import { Failure } from '../../ui/Notice.tsx';
import { Empty, Loaded } from '../../ui/States.tsx';
import { CATEGORIES } from './categories.ts';
import { useAccept, useQueue } from './queries.ts';

function describeWait(waitedMs: number): string {
  const minutes = Math.floor(waitedMs / 60_000);
  if (minutes < 1) return 'Just now';
  return `Waiting ${minutes < 120 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`}`;
}

export function Queue({ onOpen }: { onOpen(id: string): void }): ReactNode {
  const { available, role } = useUser();
  // Operators have a queue of requests above this one.
  const isOneOfTwo = role === 'operator';
  const queue = useQueue();
  const now = useNow(10_000);
  const accept = useAccept(onOpen);
  return (
    <Section title={isOneOfTwo ? 'Chat queue' : 'Queue'}>
      <Failure error={accept.error} />
      <Loaded from={queue}>
        {(items) => (
          <>
            {items.length === 0 && (
              <Empty icon={cafeOutline} title={isOneOfTwo ? 'No chat is waiting' : 'Nobody is waiting'}>
                New chats appear here by themselves.
              </Empty>
            )}
            <List>
              {items.map(({ id, category, question, queuedAt, returnReason }) => (
                <Row
                  key={id}
                  icon={CATEGORIES[category].icon}
                  tone={CATEGORIES[category].tone}
                  title={<span className="queue-question">{question ?? CATEGORIES[category].label}</span>}
                  detail={describeWait(now - Date.parse(queuedAt)) + (returnReason ? ' · back in the queue' : '')}
                  action={
                    <Button small disabled={!available || accept.isBusy} onClick={() => accept.run(id)}>
                      Accept
                    </Button>
                  }
                />
              ))}
            </List>
            <ShowMore of={queue} />
          </>
        )}
      </Loaded>
    </Section>
  );
}
