import { type ReactNode, useMemo } from 'react';
import type { Position } from '../../../contract/geo.ts';
import { formatList } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { boundsOf } from '../../../contract/map.ts';
import { type Coordinates, toPositions } from '../../../contract/walkabouts.ts';
import { MapView } from '../map/index.ts';
import './walk.css';

const [WIDTH, HEIGHT, MARGIN] = [340, 260, 24];

interface RouteMapProps {
  regionId: string;
  /** Where to look while there are no stops. */
  centre: Position;
  coordinates: Coordinates | undefined;
  stops: (Position & { title: string })[];
  currentStop?: number;
  ownPosition?: Position;
  controls?: ReactNode;
  onStopTap(index: number): void;
}

/** The route and stops with north up, for when the map itself cannot load. */
function Sketch({ line, stops, currentStop, ownPosition }: RouteMapProps & { line: Position[] }): ReactNode {
  if (stops.length === 0) return null;
  const [west, south, east, north] = boundsOf([...line, ...stops]);
  const squeeze = Math.cos((south * Math.PI) / 180);
  const scale =
    1 / Math.max(((east - west) * squeeze) / (WIDTH - 2 * MARGIN), (north - south) / (HEIGHT - 2 * MARGIN), 1e-6);
  const place = ({ lat, lon }: Position): string =>
    `${WIDTH / 2 + (lon - (west + east) / 2) * squeeze * scale},${HEIGHT / 2 - (lat - (south + north) / 2) * scale}`;
  return (
    <svg
      className="walk-sketch"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      role="img"
      aria-label={t('{count, plural, one {The route, with # stop} other {The route, with # stops}}', {
        count: stops.length,
      })}
    >
      <polyline points={line.map(place).join(' ')} />
      {stops.map((stop, index) => (
        <g
          // biome-ignore lint/suspicious/noArrayIndexKey: a stop is known by its number
          key={index}
          transform={`translate(${place(stop)})`}
          className={index === currentStop ? 'walk-sketch-current' : undefined}
        >
          <circle r="12" />
          <text>{index + 1}</text>
        </g>
      ))}
      {ownPosition && <circle className="walk-sketch-own" r="7" transform={`translate(${place(ownPosition)})`} />}
      <text className="walk-sketch-north" x={WIDTH - 16} y="16">
        ↑N
      </text>
    </svg>
  );
}

export function RouteMap(props: RouteMapProps): ReactNode {
  const { coordinates, stops, ...rest } = props;
  const line = useMemo(() => toPositions(coordinates ?? []), [coordinates]);
  return (
    <MapView
      {...rest}
      label={t('Route map')}
      route={line}
      fit={[...line, ...stops]}
      stops={stops.map(({ lat, lon, title }) => ({ lat, lon, label: title }))}
      fallback={<Sketch {...props} line={line} />}
    />
  );
}

export function StraightLines({ to }: { to: number[] }): ReactNode {
  if (to.length === 0) return null;
  const numbers = formatList(to.map(String));
  return (
    <p className="soft">
      {to.length === 1
        ? t('No path is known to stop {number}, so the map shows a straight line. The real way may be longer.', {
            number: numbers,
          })
        : t('No path is known to stops {numbers}, so the map shows a straight line. The real way may be longer.', {
            numbers,
          })}
    </p>
  );
}
