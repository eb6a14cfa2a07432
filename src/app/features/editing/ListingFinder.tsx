import { searchOutline } from 'ionicons/icons';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import type { Business, ListingCategory } from '../../../contract/explore.ts';
import { t } from '../../../contract/language/words.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, ShowMore } from '../../ui/layout/List.tsx';
import { useCatalogue, useListingSearch } from '../explore/index.ts';

const PAGE_SIZE = 30;

interface ListingFinderProps {
  regionId: string;
  q: string;
  category?: ListingCategory;
  children: (listing: Business) => ReactNode;
}

/** The region's listings that match, as rows that the caller draws. */
export function ListingFinder({ regionId, q: typed, category, children }: ListingFinderProps): ReactNode {
  const catalogue = useCatalogue(regionId);
  const search = useListingSearch(regionId);
  const q = useDeferredValue(typed);
  const found = useMemo(() => search?.find({ q, category }), [search, q, category]);
  const [more, setMore] = useState({ of: found, count: PAGE_SIZE });
  const count = more.of === found ? more.count : PAGE_SIZE;
  const loadMore = (): void => setMore({ of: found, count: count + PAGE_SIZE });
  const isFiltered = q !== '' || category !== undefined;
  return (
    <Loaded from={{ ...catalogue, data: found }}>
      {(listings) =>
        listings.length === 0 ? (
          <Empty icon={searchOutline} title={isFiltered ? t('No listing matches') : t('No listings yet')}>
            {isFiltered ? t('Try fewer words.') : t('Add one, or import a file.')}
          </Empty>
        ) : (
          <>
            <List>{listings.slice(0, count).map(children)}</List>
            <ShowMore of={{ hasMore: listings.length > count, isLoadingMore: false, loadMore }} />
          </>
        )
      }
    </Loaded>
  );
}
