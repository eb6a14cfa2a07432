import { add } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import type { ListingCategory } from '../../../contract/explore.ts';
import { t } from '../../../contract/language/words.ts';
import type { Region } from '../../../contract/regions.ts';
import { useSession } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Chips } from '../../ui/controls/Chips.tsx';
import { SearchBox } from '../../ui/controls/SearchBox.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CategoryChips, ListingRow, refreshCatalogue, useCatalogue } from '../explore/index.ts';
import { NEW } from './editor.ts';
import { ForEditors } from './ForEditors.tsx';
import { LISTING } from './kinds.ts';
import { ListingFinder } from './ListingFinder.tsx';

function Listings({ region }: { region: Region }): ReactNode {
  const session = useSession();
  const [q, setQ] = useState('');
  const [category, setCategory] = useState<ListingCategory>();
  const count = useCatalogue(region.id).data?.listings.length;
  useEffect(() => void refreshCatalogue(session, region.id), [session, region.id]);
  return (
    <Screen
      title={t('Listings')}
      subtitle={
        count === undefined ? region.name : t('{count, number} in {city} [listings]', { count, city: region.name })
      }
      back="/staff"
      toolbar={
        <>
          <SearchBox label={t('Find a listing')} value={q} onChange={setQ} />
          <Chips label={t('Category')}>
            <CategoryChips value={category} onChange={setCategory} />
          </Chips>
        </>
      }
      footer={
        <Button icon={add} to={`${LISTING.listPath}/${NEW}`}>
          {t('New listing')}
        </Button>
      }
    >
      <ListingFinder regionId={region.id} q={q} category={category}>
        {(listing) => (
          <ListingRow key={listing.id} listing={listing} to={`${LISTING.listPath}/${encodeURIComponent(listing.id)}`} />
        )}
      </ListingFinder>
    </Screen>
  );
}

export default function ListingsScreen(): ReactNode {
  return <ForEditors title={t('Listings')}>{(region) => <Listings region={region} />}</ForEditors>;
}
