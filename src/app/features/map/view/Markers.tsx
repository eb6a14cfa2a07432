import { type ReactNode, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { Position } from '../../../../contract/geo.ts';
import { formatNumber } from '../../../../contract/language/formats.ts';
import { t } from '../../../../contract/language/words.ts';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { type Cluster, clusterPins, type Pin } from './clusters.ts';
import type { OpenedMap } from './live-map.ts';

const RECLUSTER_MS = 120;
/** Names show beside pins from this zoom. */
const NAMES_ZOOM = 16.5;

export interface MapStop extends Position {
  label: string;
}

export interface MarkersProps {
  /** Clustered. Keep the same array between renders, since a new one is indexed again. */
  pins?: readonly Pin[];
  selectedPinId?: string;
  /** One pin, or several that no zoom can part. */
  onPinsTap?(ids: string[]): void;
  /** Numbered from 1, and never clustered. */
  stops?: readonly MapStop[];
  /** An index into `stops`. */
  currentStop?: number;
  onStopTap?(index: number): void;
  ownPosition?: Position;
}

interface MarkerProps {
  map: OpenedMap;
  at: Position;
  label: string;
  className: string;
  onTap?: () => void;
  children?: ReactNode;
}

/** A real button over the map, so that keyboards and screen readers reach it. */
function Marker({ map, at: { lat, lon }, label, className, onTap, children }: MarkerProps): ReactNode {
  const anchor = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    function place(): void {
      const { x, y } = map.toScreen({ lat, lon });
      anchor.current?.style.setProperty('transform', `translate(${Math.round(x)}px, ${Math.round(y)}px)`);
    }
    place();
    return map.moves.subscribe(place);
  }, [map, lat, lon]);
  return (
    <div ref={anchor} className={`map-marker ${className}`}>
      {onTap ? (
        <button type="button" aria-label={label} onClick={onTap}>
          {children}
        </button>
      ) : (
        <div role="img" aria-label={label}>
          {children}
        </div>
      )}
    </div>
  );
}

/** A ring in which each category has its share. */
function ringOf({ byCategory, count }: Cluster): string {
  let turn = 0;
  const arcs = Object.keys(byCategory)
    .sort()
    .map((name) => {
      turn += (byCategory[name] ?? 0) / count;
      return `var(--map-${name}, var(--map-pin)) 0 ${turn}turn`;
    });
  return `conic-gradient(${arcs.join()})`;
}

function useView(map: OpenedMap): ReturnType<OpenedMap['camera']> {
  const [view, setView] = useState(map.camera);
  useEffect(() => {
    let timer: number | undefined;
    function update(): void {
      timer = undefined;
      setView(map.camera());
    }
    update();
    const stop = map.moves.subscribe(() => {
      timer ??= window.setTimeout(update, RECLUSTER_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [map]);
  return view;
}

export function Markers({
  map,
  pins,
  selectedPinId,
  onPinsTap,
  stops,
  currentStop,
  onStopTap,
  ownPosition,
}: MarkersProps & { map: OpenedMap }): ReactNode {
  const { bounds, zoom } = useView(map);
  const shownIn = useMemo(() => clusterPins(pins ?? []), [pins]);
  const selected = useMemo(() => pins?.find((pin) => pin.id === selectedPinId), [pins, selectedPinId]);
  const shown = shownIn(bounds, Math.floor(zoom + 0.01)).filter((each) => each.id !== selectedPinId);

  function open(cluster: Cluster): void {
    const closer = cluster.opensAt();
    if (closer === undefined) onPinsTap?.(cluster.pins().map((pin) => pin.id));
    else map.moveTo({ centre: cluster, zoom: closer + 0.3 });
  }

  return (
    <>
      {[...shown, ...(selected ? [selected] : [])].map((each) =>
        'count' in each ? (
          <Marker
            key={each.id}
            map={map}
            at={each}
            label={t('{count, plural, one {# place} other {# places}}', { count: each.count })}
            className="map-cluster"
            onTap={() => open(each)}
          >
            <span style={{ background: ringOf(each) }}>
              <b>{formatNumber(each.count, { notation: 'compact' })}</b>
            </span>
          </Marker>
        ) : (
          <Marker
            key={`pin ${each.id}`}
            map={map}
            at={each}
            label={each.label}
            className={each === selected ? 'map-pin map-chosen' : 'map-pin'}
            onTap={onPinsTap && (() => onPinsTap([each.id]))}
          >
            <span style={{ background: `var(--map-${each.category}, var(--map-pin))` }}>
              <Icon icon={each.icon} />
            </span>
            {zoom >= NAMES_ZOOM && onPinsTap && <small dir="auto">{each.label}</small>}
          </Marker>
        ),
      )}
      {stops?.map((stop, index) => (
        <Marker
          // biome-ignore lint/suspicious/noArrayIndexKey: a stop is known by its number
          key={index}
          map={map}
          at={stop}
          label={t('Stop {number}: {title}', { number: index + 1, title: stop.label })}
          className={index === currentStop ? 'map-stop map-chosen' : 'map-stop'}
          onTap={onStopTap && (() => onStopTap(index))}
        >
          <span>{index + 1}</span>
        </Marker>
      ))}
      {ownPosition && (
        <Marker map={map} at={ownPosition} label={t('You are here')} className="map-own">
          <span />
        </Marker>
      )}
    </>
  );
}
