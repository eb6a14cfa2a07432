import { addOutline, arrowBack, arrowDown, arrowForward, arrowUp, location, pinOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useRef } from 'react';
import { distanceM, formatDistance, formatPosition, type Position } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { boundsAround, contains } from '../../../../contract/map.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { Button, IconButton } from '../../../ui/controls/Button.tsx';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { CoordinatesField } from '../../../ui/forms/CoordinatesField.tsx';
import { Card } from '../../../ui/layout/List.tsx';
import { type MapCamera, MapView } from './MapView.tsx';

const STEP_M = 100;

interface PositionPickerProps {
  regionId: string | undefined;
  /** Where to look until there is a pin: a rough fix, or the region's centre. */
  centre: Position;
  /** Undefined until the person has placed it. The centre is never passed off as their choice. */
  value: Position | undefined;
  /** Given undefined while the typed coordinates cannot be read, so that an earlier pin never stands in for them. */
  onChange(position: Position | undefined): void;
  error?: string;
}

function Steps({ centre, value, onChange }: PositionPickerProps): ReactNode {
  const from = value ?? centre;
  const [west, south, east, north] = boundsAround(from, STEP_M);
  const steps = [
    { label: t('Move the pin west'), icon: arrowBack, to: { ...from, lon: west } },
    { label: t('Move the pin north'), icon: arrowUp, to: { ...from, lat: north } },
    { label: t('Move the pin south'), icon: arrowDown, to: { ...from, lat: south } },
    { label: t('Move the pin east'), icon: arrowForward, to: { ...from, lon: east } },
  ];
  return (
    <Card>
      <p>
        {t('The map can’t be shown here. Type the coordinates, or move the pin in steps of {distance}.', {
          distance: formatDistance(STEP_M),
        })}
      </p>
      <div className="cluster" dir="ltr">
        {steps.map(({ label, icon, to }) => (
          <IconButton key={label} look="outline" icon={icon} label={label} onClick={() => onChange(to)} />
        ))}
      </div>
      <p className="soft" role="status">
        {withPart(
          value
            ? t('The pin is {distance} from {coordinates}.', {
                distance: formatDistance(distanceM(centre, value)),
                coordinates: PART,
              })
            : t('The pin starts at {coordinates}.', { coordinates: PART }),
          <bdi dir="ltr">{formatPosition(centre)}</bdi>,
        )}
      </p>
    </Card>
  );
}

/** Places a pin by a tap, by the keyboard or by its coordinates. It needs no tiles, network or WebGL. */
export function PositionPicker(props: PositionPickerProps): ReactNode {
  const { regionId, centre, value, onChange, error } = props;
  const map = useRef<MapCamera>(undefined);
  const pins = useMemo(
    () => (value ? [{ ...value, id: 'pin', label: t('Your pin'), category: 'pin', icon: location }] : []),
    [value],
  );
  // The map follows the pin only when it is out of sight, so that it holds still under a finger.
  const aim = useRef(value ?? centre);
  const wasPlaced = useRef(false);
  wasPlaced.current ||= value !== undefined;
  const view = map.current?.camera().bounds;
  if (!wasPlaced.current) aim.current = centre;
  else if (value && !(view && contains(view, value))) aim.current = value;

  return (
    <div className="stack">
      <MapView
        ref={map}
        label={t('Map. Arrow keys move it')}
        regionId={regionId}
        centre={aim.current}
        zoom={15}
        pins={pins}
        selectedPinId="pin"
        onTap={onChange}
        fallback={<Steps {...props} />}
      >
        <span className="map-cross">
          <Icon icon={addOutline} />
        </span>
        <Button
          small
          className="map-place"
          icon={pinOutline}
          onClick={() => map.current && onChange(map.current.camera().centre)}
        >
          {t('Put the pin here')}
        </Button>
      </MapView>
      <CoordinatesField example={centre} value={value} onChange={onChange} error={error} />
    </div>
  );
}
