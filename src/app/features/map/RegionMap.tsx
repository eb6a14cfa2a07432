import { medianBy } from 'es-toolkit';
import { locateOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { centreOf, isWithinReach, type Region } from '../../../contract/regions.ts';
import { useAction } from '../../runtime/action.ts';
import { messageOf } from '../../runtime/errors.ts';
import type { KnownPosition } from '../../runtime/position.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { PlaceCard } from './PlaceCard.tsx';
import type { Place } from './places.ts';
import { useStreetMap } from './queries.ts';
import { SaveMap } from './SaveMap.tsx';
import { type MapCamera, MapView } from './view/MapView.tsx';

const START_ZOOM = 14.2;
const CLOSE_ZOOM = 17;

interface RegionMapProps {
  region: Region;
  places: Place[];
  chosenIds: string[];
  onChoose(ids: string[]): void;
  /** The map goes there whenever `key` changes. */
  focus: { position: Position; key: string } | undefined;
  own: KnownPosition;
  /** The device's position, while that is in the region. */
  near: Position | undefined;
  fallback: ReactNode;
  children: ReactNode;
}

export function RegionMap({
  region,
  places,
  chosenIds,
  onChoose,
  focus,
  own,
  near,
  fallback,
  children,
}: RegionMapProps): ReactNode {
  const streets = useStreetMap(region.id);
  // Where the places are, since a city's official centre may be a suburb or outside its extract.
  const [centre] = useState(
    () =>
      focus?.position ??
      (places.length > 0
        ? { lat: medianBy(places, ({ lat }) => lat), lon: medianBy(places, ({ lon }) => lon) }
        : centreOf(region)),
  );
  const [camera, setCamera] = useState<MapCamera | null>();
  const chosen = useMemo(() => places.filter(({ id }) => chosenIds.includes(id)), [places, chosenIds]);

  const goToFocus = useEffectEvent(() => focus && camera?.moveTo({ centre: focus.position, zoom: CLOSE_ZOOM }));
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a new key moves the map
  useEffect(() => void goToFocus(), [camera, focus?.key]);

  const locating = useAction(async () => {
    try {
      const fix = await own.locate();
      if (isWithinReach(region, fix)) camera?.moveTo({ centre: fix, zoom: CLOSE_ZOOM - 1 });
      else showToast(t('You are not in {city} now.', { city: region.name }));
    } catch (error) {
      showToast(messageOf(error));
    }
  });

  return (
    <MapView
      ref={setCamera}
      fill
      label={t('Map of {city}', { city: region.name })}
      regionId={region.id}
      centre={centre}
      zoom={START_ZOOM}
      pins={places}
      selectedPinId={chosen.length === 1 ? chosen[0]?.id : undefined}
      onPinsTap={onChoose}
      onTap={() => onChoose([])}
      ownPosition={own.fix}
      controls={
        <IconButton icon={locateOutline} label={t('Show where I am')} busy={locating.isBusy} onClick={locating.run} />
      }
      fallback={fallback}
    >
      <div className="map-bottom">
        {children}
        {chosen.length > 0 ? (
          <PlaceCard key={chosenIds.join()} places={chosen} from={near} onClose={() => onChoose([])} />
        ) : streets ? (
          <SaveMap regionId={region.id} map={streets} />
        ) : (
          streets === null && (
            <p className="map-panel map-note soft">
              {t('No street map of {city} is available', { city: region.name })}
            </p>
          )
        )}
      </div>
    </MapView>
  );
}
