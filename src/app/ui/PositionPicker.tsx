import { addOutline, arrowBack, arrowDown, arrowForward, arrowUp, location, pinOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { distanceM, formatDistance, formatPosition, Position } from '../../contract/geo.ts';
import { boundsAround, contains } from '../../contract/map.ts';
import { Button, IconButton } from './Button.tsx';
import { Field } from './Form.tsx';
import { Icon } from './Icon.tsx';
import { Card } from './List.tsx';
import { type MapCamera, MapView } from './MapView.tsx';

const STEP_M = 100;
const NUMBER = String.raw`([-+]?\d+(?:[.,]\d+)?)°?\s*`;
const COORDINATES = new RegExp(`^\\(?${NUMBER}([NS])?\\s*[,; ]\\s*${NUMBER}([EW])?\\)?$`, 'i');

/** Reads "41.1456, -8.6109" and "41.1456° N, 8.6109° W", as maps apps copy them. */
function readCoordinates(text: string): Position | undefined {
  const [, lat, northOrSouth, lon, eastOrWest] = COORDINATES.exec(text.trim().replaceAll('−', '-')) ?? [];
  const degrees = (number?: string, side = ''): number =>
    Number(number?.replace(',', '.')) * (/[SW]/i.test(side) ? -1 : 1);
  return Position.safeParse({ lat: degrees(lat, northOrSouth), lon: degrees(lon, eastOrWest) }).data;
}

interface PositionPickerProps {
  regionId: string | undefined;
  /** Where to look until there is a pin: a rough fix, or the region's centre. */
  centre: Position;
  /** Undefined until the person has placed it. The centre is never passed off as their choice. */
  value: Position | undefined;
  onChange(position: Position): void;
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
  const [typed, setTyped] = useState<string>();
  const [isTyping, setIsTyping] = useState(false);
  const pins = useMemo(
    () => (value ? [{ ...value, id: 'pin', label: 'Your pin', category: 'pin', icon: location }] : []),
    [value],
  );
  // The map follows the pin only when it is out of sight, so that it holds still under a finger.
  const aim = useRef(value ?? centre);
  const view = map.current?.camera().bounds;
  if (!value || !view || !contains(view, value)) aim.current = value ?? centre;

  function place(position: Position): void {
    setTyped(undefined);
    onChange(position);
  }

  function type(text: string): void {
    setTyped(text);
    const position = readCoordinates(text);
    if (position) onChange(position);
  }

  const isUnreadable = !isTyping && typed && !readCoordinates(typed);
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
        onTap={place}
        fallback={<Steps {...props} onChange={place} />}
      >
        <span className="map-cross">
          <Icon icon={addOutline} />
        </span>
        <Button
          small
          className="map-place"
          icon={pinOutline}
          onClick={() => map.current && place(map.current.camera().centre)}
        >
          Put the pin here
        </Button>
      </MapView>
      <Field
        label="Coordinates"
        hint="Tap the map, or type the latitude and longitude."
        error={isUnreadable ? `Type them like ${formatPosition(centre)}.` : error}
      >
        {(control) => (
          <input
            {...control}
            autoComplete="off"
            value={typed ?? (value ? formatPosition(value) : '')}
            onChange={(event) => type(event.target.value)}
            onFocus={() => setIsTyping(true)}
            onBlur={() => setIsTyping(false)}
          />
        )}
      </Field>
    </div>
  );
}
