import { type ReactNode, useState } from 'react';
import type { Business } from '../../../../contract/explore.ts';
import type { Position } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { SearchBox } from '../../../ui/controls/SearchBox.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { List } from '../../../ui/layout/List.tsx';
import { ListingRow, useCatalogue, useListingSearch } from '../../explore/index.ts';

const SHOWN = 8;

interface PickListingProps {
  regionId: string;
  /** The last stop so far. */
  near: Position | undefined;
  onPick(listing: Business): void;
}

export function PickListing({ regionId, near, onPick }: PickListingProps): ReactNode {
  const [q, setQ] = useState('');
  const found = useListingSearch(regionId)?.find({ q, near }).slice(0, SHOWN);
  return (
    <>
      <SearchBox label={t('Search the listings')} value={q} onChange={setQ} />
      <Loaded from={useCatalogue(regionId)}>
        {() => (
          <List>
            {found?.map((listing) => (
              <ListingRow key={listing.id} listing={listing} from={near} onClick={() => onPick(listing)} />
            ))}
          </List>
        )}
      </Loaded>
      {found?.length === 0 && (
        <p className="soft">{t('No listing matches. You can add the stop on the map instead.')}</p>
      )}
    </>
  );
}
