import { cafeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { Empty } from '../../../ui/feedback/States.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { Phrased } from '../../phrases/index.ts';
import { CATEGORIES } from '../categories.ts';
import { useAccept, useQueue } from '../queries.ts';
import { WaitingList } from './WaitingList.tsx';

export function Queue({ onOpen }: { onOpen(id: string): void }): ReactNode {
  // Operators have a queue of requests above this one.
  const isOneOfTwo = useUser().role === 'operator';
  return (
    <Section title={isOneOfTwo ? t('Chat queue') : t('Queue')}>
      <WaitingList
        queue={useQueue()}
        accept={useAccept(onOpen)}
        describe={({ category, question, phrasing, queuedAt, returnReason }) => ({
          icon: CATEGORIES[category].icon,
          tone: CATEGORIES[category].tone,
          title: (
            <span className="queue-question">
              {phrasing ? (
                <Phrased phrasing={phrasing} plain>
                  {question}
                </Phrased>
              ) : (
                (question ?? CATEGORIES[category].label())
              )}
            </span>
          ),
          since: queuedAt,
          note: returnReason && t('back in the queue [said of a chat]'),
        })}
        whenEmpty={
          <Empty icon={cafeOutline} title={isOneOfTwo ? t('No chat is waiting') : t('Nobody is waiting')}>
            {t('New chats appear here by themselves.')}
          </Empty>
        }
      />
    </Section>
  );
}
