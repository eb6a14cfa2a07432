import { heartOutline, navigateOutline, searchOutline, storefrontOutline, timeOutline } from 'ionicons/icons';
import { type ReactNode, useMemo } from 'react';
import type { ListingCategory } from '../../../contract/explore.ts';
import { centreOf } from '../../../contract/regions.ts';
import { useAction } from '../../runtime/action.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip, Chips } from '../../ui/Chips.tsx';
import { Section } from '../../ui/List.tsx';
import { Failure } from '../../ui/Notice.tsx';
import { Empty, Loading } from '../../ui/States.tsx';
import { useRegion } from '../regions/index.ts';
import type { Catalogue } from './catalogues.ts';
import { DataCredit } from './DataCredit.tsx';
import { useFavourites } from './favourites.ts';
import { type ChangeFilters, type Filters, NO_FILTERS } from './filters.ts';
import { useHours, useIsOpen } from './hours.ts';
import { ListingList } from './ListingList.tsx';
import { useNear } from './near.ts';
import { useListingSearch } from './queries.ts';

interface PlacesProps {
  catalogue: Catalogue;
  filters: Filters & { only: ListingCategory | undefined };
  onChange: ChangeFilters;
}

function NoPlaces({ filters, onChange }: Omit<PlacesProps, 'catalogue'>): ReactNode {
  const { q, only, openNow, favourites } = filters;
  const showAll = (
    <Button look="outline" onClick={() => onChange(NO_FILTERS)}>
      Show all places
    </Button>
  );
  if (favourites && q === '' && !only && !openNow)
    return (
      <Empty icon={heartOutline} title="No favourites here yet" action={showAll}>
        Tap Save on a place to keep it in this list.
      </Empty>
    );
  return (
    <Empty icon={searchOutline} title="No places found" action={showAll}>
      {openNow ? 'Open now leaves out places whose hours are not known.' : 'Try other words or fewer filters.'}
    </Empty>
  );
}

export function Places({ catalogue, filters, onChange }: PlacesProps): ReactNode {
  const { q, only: category, openNow, nearestFirst, favourites } = filters;
  const region = useRegion();
  const search = useListingSearch();
  const hours = useHours();
  const { fix: near, locate } = useNear();
  const locating = useAction(locate);
  const isOpen = useIsOpen(openNow ? catalogue.listings : undefined, hours);
  const { ids } = useFavourites();
  const favouriteIds = favourites ? ids : undefined;

  const found = useMemo(() => {
    if (openNow && !isOpen) return undefined;
    return search?.find({
      q,
      category,
      near,
      nearestFirst,
      keep: (listing) => (favouriteIds?.has(listing.id) ?? true) && (!openNow || isOpen?.(listing) === true),
    });
  }, [search, q, category, near, nearestFirst, openNow, isOpen, favouriteIds]);

  function sortByDistance(isOn: boolean): void {
    onChange({ nearestFirst: isOn });
    if (isOn) locating.run();
  }

  if (catalogue.listings.length === 0)
    return (
      <Empty icon={storefrontOutline} title="No places here yet">
        They appear as soon as the editors add them. Until then, a local can answer in a chat.
      </Empty>
    );
  const count = (
    <span className="soft" role="status">
      {found && `${found.length.toLocaleString('en')} ${found.length === 1 ? 'place' : 'places'}`}
    </span>
  );
  return (
    <Section title="Places" action={count}>
      <Chips label="Filters">
        <Chip icon={navigateOutline} isOn={nearestFirst} onChange={sortByDistance}>
          Nearest
        </Chip>
        <Chip icon={timeOutline} isOn={openNow} onChange={(openNow) => onChange({ openNow })}>
          Open now
        </Chip>
        <Chip icon={heartOutline} isOn={favourites} onChange={(favourites) => onChange({ favourites })}>
          Favourites
        </Chip>
      </Chips>
      {nearestFirst && !near && !locating.isBusy && (
        <>
          <Failure error={locating.error} />
          <p className="soft">Distances are from the centre of {region?.name}.</p>
        </>
      )}
      {!found && <Loading />}
      {found?.length === 0 && <NoPlaces filters={filters} onChange={onChange} />}
      {found && (
        <ListingList
          listings={found}
          query={JSON.stringify(filters)}
          from={near ?? (nearestFirst && region ? centreOf(region) : undefined)}
          hours={hours}
        />
      )}
      {found?.some((listing) => listing.sourceId) && <DataCredit osmDate={catalogue.osmDate} />}
    </Section>
  );
}
