import type { ReactNode } from 'react';
import type { FacilityNote } from '../../../../contract/explore/facilities.ts';
import '../browse/listing-row.css';

/** For the detail of a row. */
export function FacilityLines({ notes }: { notes: FacilityNote[] }): ReactNode {
  return notes.map(({ label, isGood }) => (
    <span key={label} className={`listing-facility ${isGood ? 'listing-open' : 'listing-closed'}`}>
      {label}
    </span>
  ));
}
