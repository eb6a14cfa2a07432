import { memo, type ReactNode, startTransition, useEffect, useRef, useState } from 'react';
import type { Business } from '../../../../contract/explore.ts';
import type { Position } from '../../../../contract/geo.ts';
import { List, ShowMore } from '../../../ui/layout/List.tsx';
import type { Hours } from '../listing/hours.ts';
import { ListingRow } from './ListingRow.tsx';

/** What a phone shows under the search box, since each keystroke draws these again. */
const FIRST_ROWS = 8;
const MORE_ROWS = 30;

const Row = memo(ListingRow);

interface ListingListProps {
  listings: Business[];
  /** The list is short again whenever this changes. */
  query: string;
  from: Position | undefined;
  hours: Hours | undefined;
}

/** Grows as its end comes near. The browser skips the rows that are out of sight. */
export function ListingList({ listings, query, from, hours }: ListingListProps): ReactNode {
  const end = useRef<HTMLDivElement>(null);
  const [grown, setGrown] = useState({ query, rows: FIRST_ROWS });
  if (grown.query !== query && grown.rows !== FIRST_ROWS) setGrown({ query, rows: FIRST_ROWS });
  const { rows } = grown;
  const hasMore = rows < listings.length;

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.at(-1)?.isIntersecting) startTransition(() => setGrown({ query, rows: rows + MORE_ROWS }));
    });
    if (end.current && hasMore) observer.observe(end.current);
    return () => observer.disconnect();
  }, [query, rows, hasMore]);

  return (
    <div className="listing-list stack">
      <List>
        {listings.slice(0, rows).map((listing, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: rows hold no state, and reusing them is what keeps typing quick
          <Row key={index} listing={listing} from={from} hours={hours} />
        ))}
      </List>
      <div ref={end} className="listing-list-end" style={{ height: rows === FIRST_ROWS ? 1 : 900 }} />
      <ShowMore of={{ hasMore, isLoadingMore: false, loadMore: () => setGrown({ query, rows: rows + MORE_ROWS }) }} />
    </div>
  );
}
