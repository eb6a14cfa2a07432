import type { ComponentProps, ReactNode } from 'react';
import { displayName } from '../../../../contract/language/formats.ts';
import { t } from '../../../../contract/language/words.ts';
import { describeDuration } from '../../../../contract/staffing.ts';
import type { Action } from '../../../runtime/action.ts';
import { useUser } from '../../../runtime/context.ts';
import { useNow } from '../../../runtime/now.ts';
import type { FetchedPages } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { List, Row, ShowMore } from '../../../ui/layout/List.tsx';

type Description = Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'title'> & { since: string; note: string | null };

interface WaitingListProps<Item> {
  queue: FetchedPages<Item>;
  accept: Action<[id: string]>;
  describe(item: Item): Description;
  whenEmpty: ReactNode;
}

/** A queue as staff see it, of chats or of requests. */
export function WaitingList<Item extends { id: string; language: string | null }>({
  queue,
  accept,
  describe,
  whenEmpty,
}: WaitingListProps<Item>): ReactNode {
  const { available } = useUser();
  const now = useNow(10_000);

  function toRow(item: Item): ReactNode {
    const { since, note, ...look } = describe(item);
    return (
      <Row
        key={item.id}
        {...look}
        detail={[
          t('Waiting {duration}', { duration: describeDuration(now - Date.parse(since)) }),
          item.language && displayName('language', item.language),
          note,
        ]
          .filter(Boolean)
          .join(' · ')}
        action={
          <Button small disabled={!available || accept.isBusy} onClick={() => accept.run(item.id)}>
            {t('Accept')}
          </Button>
        }
      />
    );
  }

  return (
    <>
      <Failure error={accept.error} />
      <Loaded from={queue}>
        {(items) => (
          <>
            {items.length === 0 && whenEmpty}
            <List>{items.map(toRow)}</List>
            <ShowMore of={queue} />
          </>
        )}
      </Loaded>
    </>
  );
}
