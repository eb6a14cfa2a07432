import { addOutline, arrowBack, arrowDown, arrowForward, arrowUp, location, pinOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useRef } from 'react';
import { distanceM, formatDistance, formatPosition, type Position } from '../../../../contract/geo.ts';
import { boundsAround, contains } from '../../../../contract/map.ts';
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
    { side: 'west', icon: arrowBack, to: { ...from, lon: west } },
    { side: 'north', icon: arrowUp, to: { ...from, lat: north } },
    { side: 'south', icon: arrowDown, to: { ...from, lat: south } },
    { side: 'east', icon: arrowForward, to: { ...from, lon: east } },
  ];
  return (
    <Card>
      <p>The map can’t be shown here. Type the coordinates, or move the pin in steps of {STEP_M} m.</p>
      <div className="cluster">
        {steps.map(({ side, icon, to }) => (
          <IconButton
            key={side}
            look="outline"
            icon={icon}
            label={`Move the pin ${side}`}
            onClick={() => onChange(to)}
          />
        ))}
      </div>
      <p className="soft" role="status">
        {value ? `The pin is ${formatDistance(distanceM(centre, value))} from` : 'The pin starts at'}{' '}
        {formatPosition(centre)}.
      </p>
    </Card>
  );
}

/** Places a pin by a tap, by the keyboard or by its coordinates. It needs no tiles, network or WebGL. */
export function PositionPicker(props: PositionPickerProps): ReactNode {
  const { regionId, centre, value, onChange, error } = props;
  const map = useRef<MapCamera>(undefined);
  const pins = useMemo(
    () => (value ? [{ ...value, id: 'pin', label: 'Your pin', category: 'pin', icon: location }] : []),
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
        label="Map. Arrow keys move it"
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
          Put the pin here
        </Button>
      </MapView>
      <CoordinatesField example={centre} value={value} onChange={onChange} error={error} />
    </div>
  );
}
