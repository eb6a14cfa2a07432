import type { ReactNode } from 'react';
import { mainFacilitiesOf } from '../../../../contract/explore/facilities.ts';
import { readersNameOf } from '../../../../contract/explore/names.ts';
import { foodLabel, listingTitle, typeLabel } from '../../../../contract/explore/types.ts';
import { type Business, listingPath } from '../../../../contract/explore.ts';
import { distanceM, formatDistance, type Position } from '../../../../contract/geo.ts';
import { Row } from '../../../ui/layout/List.tsx';
import { iconOf } from '../icons.ts';
import { FacilityLines } from '../listing/FacilityLines.tsx';
import type { Hours } from '../listing/hours.ts';
import './listing-row.css';

interface ListingRowProps {
  listing: Business;
  /** Shows the distance from here. */
  from?: Position;
  /** From `useHours`, once for a whole list. Shows whether it is open. */
  hours?: Hours;
  /** It opens the listing's screen unless given one of these. */
  to?: string;
  onClick?: () => void;
  action?: ReactNode;
}

function aboutOf(listing: Business): ReactNode {
  const { cuisine, address } = listing;
  const kind = listingTitle(listing) === typeLabel(listing) ? '' : typeLabel(listing);
  const readersName = readersNameOf(listing);
  const more = cuisine[0] === undefined ? address.split(',')[0] : foodLabel(cuisine[0]);
  const [first, second] = (readersName ? [readersName, kind] : [kind, more]).filter(Boolean);
  return (
    <>
      <bdi>{first}</bdi>
      {second && ' · '}
      {second && <bdi>{second}</bdi>}
    </>
  );
}

/** A row of a `List`. */
export function ListingRow({ listing, from, hours, to, onClick, action }: ListingRowProps): ReactNode {
  const state = hours?.stateOf(listing.hours);
  return (
    <Row
      icon={iconOf(listing)}
      title={listingTitle(listing)}
      detail={
        <>
          <span className="listing-about">{aboutOf(listing)}</span>
          <FacilityLines notes={mainFacilitiesOf(listing)} />
          {state && <span className={state.isOpen ? 'listing-open' : 'listing-closed'}>{state.summary}</span>}
        </>
      }
      end={from && <span className="listing-distance">{formatDistance(distanceM(from, listing))}</span>}
      to={to ?? (onClick ? undefined : listingPath(listing.id))}
      onClick={onClick}
      action={action}
    />
  );
}
