import { navigateOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useRef } from 'react';
import { listingPath } from '../../../contract/explore.ts';
import type { Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { walkaboutPath } from '../../../contract/walkabouts.ts';
import { useServices } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { PlaceList } from './PlaceList.tsx';
import type { Place } from './places.ts';

interface PlaceCardProps {
  /** Several where they share a spot. */
  places: Place[];
  from: Position | undefined;
  onClose(): void;
}

export function PlaceCard({ places, from, onClose }: PlaceCardProps): ReactNode {
  const { device } = useServices();
  const card = useRef<HTMLElement>(null);
  const [first] = places;
  useEffect(() => card.current?.focus({ preventScroll: true }), []);
  if (!first) return null;
  return (
    <section
      ref={card}
      className="map-panel map-card"
      tabIndex={-1}
      aria-label={
        places.length > 1
          ? t('{count, plural, one {# place here} other {# places here}}', { count: places.length })
          : first.label
      }
    >
      <div className="map-card-list">
        <PlaceList places={places} from={from} />
      </div>
      <div className="map-card-actions">
        <Button small look="quiet" onClick={onClose}>
          {t('Close')}
        </Button>
        {places.length === 1 && (
          <Button
            small
            look="outline"
            to={'listing' in first ? listingPath(first.id) : walkaboutPath(first.walkabout.id)}
          >
            {t('Details')}
          </Button>
        )}
        <Button small icon={navigateOutline} onClick={() => device.openDirections(first, first.label)}>
          {t('Directions')}
        </Button>
      </div>
    </section>
  );
}
