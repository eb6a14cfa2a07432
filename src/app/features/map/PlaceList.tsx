import { sortBy } from 'es-toolkit';
import { locationOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useState } from 'react';
import { distanceM, formatDistance, type Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { formatMinutes } from '../../../contract/values/duration.ts';
import { walkaboutPath } from '../../../contract/walkabouts.ts';
import { Empty } from '../../ui/feedback/States.tsx';
import { List, Row, ShowMore } from '../../ui/layout/List.tsx';
import { ListingRow, useHours } from '../explore/index.ts';
import type { Place } from './places.ts';

const ROWS = 30;

/** With `from`, the nearest first. */
export function PlaceList({ places, from }: { places: Place[]; from: Position | undefined }): ReactNode {
  const hours = useHours();
  const [rows, setRows] = useState(ROWS);
  const sorted = useMemo(() => {
    const measured = places.map((place) => ({ place, metres: from ? distanceM(from, place) : 0 }));
    return sortBy(measured, ['metres']);
  }, [places, from]);

  if (places.length === 0)
    return (
      <Empty icon={locationOutline} title={t('Nothing to show here')}>
        {t('Try another filter, or ask a local in a chat.')}
      </Empty>
    );
  return (
    <>
      <List>
        {sorted
          .slice(0, rows)
          .map(({ place, metres }) =>
            'listing' in place ? (
              <ListingRow key={place.id} listing={place.listing} from={from} hours={hours} />
            ) : (
              <Row
                key={place.id}
                icon={place.icon}
                title={place.label}
                detail={[
                  t('Walkabout'),
                  formatDistance(place.walkabout.distanceM),
                  formatMinutes(place.walkabout.durationMin),
                ].join(' · ')}
                end={from && formatDistance(metres)}
                to={walkaboutPath(place.walkabout.id)}
              />
            ),
          )}
      </List>
      <ShowMore of={{ hasMore: rows < places.length, isLoadingMore: false, loadMore: () => setRows(rows + ROWS) }} />
    </>
  );
}
