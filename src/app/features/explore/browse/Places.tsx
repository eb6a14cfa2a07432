import { heartOutline, navigateOutline, searchOutline, storefrontOutline, timeOutline } from 'ionicons/icons';
import { memo, type ReactNode, useMemo } from 'react';
import type { ListingSearch } from '../../../../contract/explore/search.ts';
import type { Business, ListingCategory } from '../../../../contract/explore.ts';
import { t } from '../../../../contract/language/words.ts';
import { centreOf, type Region } from '../../../../contract/regions.ts';
import { useAction } from '../../../runtime/action.ts';
import type { KnownPosition } from '../../../runtime/position.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Chip, Chips } from '../../../ui/controls/Chips.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { Empty, Loading } from '../../../ui/feedback/States.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { useRegion } from '../../regions/index.ts';
import type { Catalogue } from '../catalogues.ts';
import { DataCredit } from '../DataCredit.tsx';
import { useFavourites } from '../favourites.ts';
import { type Hours, useHours, useIsOpen } from '../listing/hours.ts';
import { useListingSearch } from '../queries.ts';
import { type ChangeFilters, type Filters, NO_FILTERS } from './filters.ts';
import { ListingList } from './ListingList.tsx';
import { useNear } from './near.ts';

/** All that the list is made from, apart from the filters. */
export interface PlaceSources extends KnownPosition {
  catalogue: Catalogue;
  region: Region | undefined;
  search: ListingSearch | undefined;
  hours: Hours | undefined;
  isOpen: ((listing: Business) => boolean) | undefined;
  favouriteIds: ReadonlySet<string>;
}

export function usePlaceSources(catalogue: Catalogue): PlaceSources {
  const hours = useHours();
  return {
    ...useNear(),
    catalogue,
    region: useRegion(),
    search: useListingSearch(),
    hours,
    // Read ahead even with the filter off, so that no keystroke waits for its rows' hours.
    isOpen: useIsOpen(catalogue.listings, hours),
    favouriteIds: useFavourites().ids,
  };
}

interface PlacesProps {
  sources: PlaceSources;
  filters: Filters & { only: ListingCategory | undefined };
  onChange: ChangeFilters;
}

function NoPlaces({ filters, onChange }: Omit<PlacesProps, 'sources'>): ReactNode {
  const { q, only, openNow, favourites } = filters;
  const showAll = (
    <Button look="outline" onClick={() => onChange(NO_FILTERS)}>
      {t('Show all places')}
    </Button>
  );
  if (favourites && q === '' && !only && !openNow)
    return (
      <Empty icon={heartOutline} title={t('No favourites here yet')} action={showAll}>
        {t('Tap Save on a place to keep it in this list.')}
      </Empty>
    );
  return (
    <Empty icon={searchOutline} title={t('No places found')} action={showAll}>
      {openNow ? t('Open now leaves out places whose hours are not known.') : t('Try other words or fewer filters.')}
    </Empty>
  );
}

interface FilterChipsProps extends Omit<Filters, 'q' | 'only'>, Pick<PlaceSources, 'region' | 'fix' | 'locate'> {
  onChange: ChangeFilters;
}

const FilterChips = memo(function FilterChips(props: FilterChipsProps): ReactNode {
  const { nearestFirst, openNow, favourites, region, fix, onChange } = props;
  const locating = useAction(props.locate);
  function sortByDistance(isOn: boolean): void {
    onChange({ nearestFirst: isOn });
    if (isOn) locating.run();
  }
  return (
    <>
      <Chips label={t('Filters')}>
        <Chip icon={navigateOutline} isOn={nearestFirst} onChange={sortByDistance}>
          {t('Nearest [sort by distance]')}
        </Chip>
        <Chip icon={timeOutline} isOn={openNow} onChange={(openNow) => onChange({ openNow })}>
          {t('Open now [filter: places that are open]')}
        </Chip>
        <Chip icon={heartOutline} isOn={favourites} onChange={(favourites) => onChange({ favourites })}>
          {t('Favourites')}
        </Chip>
      </Chips>
      {nearestFirst && !fix && !locating.isBusy && (
        <>
          <Failure error={locating.error} />
          <p className="soft">{t('Distances are from the centre of {city}.', { city: region?.name ?? '' })}</p>
        </>
      )}
    </>
  );
});

export function Places({ sources, filters, onChange }: PlacesProps): ReactNode {
  const { q, only: category, openNow, nearestFirst, favourites } = filters;
  const { catalogue, region, search, hours, fix: near, locate } = sources;
  const isOpen = openNow ? sources.isOpen : undefined;
  const favouriteIds = favourites ? sources.favouriteIds : undefined;

  const found = useMemo(() => {
    if (openNow && !isOpen) return undefined;
    const keep = (listing: Business): boolean => (favouriteIds?.has(listing.id) ?? true) && (isOpen?.(listing) ?? true);
    return search?.find({ q, category, near, nearestFirst, keep: (favouriteIds || isOpen) && keep });
  }, [search, q, category, near, nearestFirst, openNow, isOpen, favouriteIds]);

  const isFromOsm = useMemo(() => catalogue.listings.some(({ sourceId }) => sourceId), [catalogue]);

  if (catalogue.listings.length === 0)
    return (
      <Empty icon={storefrontOutline} title={t('No places here yet')}>
        {t('They appear as soon as the editors add them. Until then, a local can answer in a chat.')}
      </Empty>
    );
  const count = (
    <span className="soft" role="status">
      {found && t('{count, plural, one {# place} other {# places}}', { count: found.length })}
    </span>
  );
  return (
    <Section title={t('Places')} action={count}>
      <FilterChips {...{ nearestFirst, openNow, favourites, region, locate, onChange }} fix={near} />
      {favourites && found && q === '' && !category && !openNow && (
        <Slot name="private-walks.FavouritesWalk" regionId={catalogue.regionId} count={found.length} />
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
      {isFromOsm && found && found.length > 0 && <DataCredit osmDate={catalogue.osmDate} />}
    </Section>
  );
}
