import { add, remove } from 'ionicons/icons';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { createPortal } from 'react-dom';
import type { Position } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { boundsOf } from '../../../../contract/map.ts';
import type { LiveMap } from '../../../ports/map/port.ts';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { Loading } from '../../../ui/feedback/States.tsx';
import { useBackdrop, useLiveMap } from './live-map.ts';
import { Markers, type MarkersProps } from './Markers.tsx';
import './MapView.css';

export type { Pin } from './clusters.ts';
export type MapCamera = Pick<LiveMap, 'camera' | 'moveTo'>;

/** What the buttons take beyond the margin that a fitted map has anyway. */
const CONTROLS_PX = 36;

interface MapViewProps extends MarkersProps {
  /** Names the map for a screen reader. */
  label: string;
  /** Whose streets to draw. With none, or none to be had, everything else shows on a plain ground. */
  regionId: string | undefined;
  /** The map moves when this changes. */
  centre: Position;
  zoom?: number;
  /** Shows all of these in place of `centre`, and again whenever their extent changes. */
  fit?: readonly Position[];
  route?: readonly Position[];
  onTap?(position: Position): void;
  /** Shown in place of the map when it cannot load. */
  fallback: ReactNode;
  /** Icon buttons, above those that zoom. */
  controls?: ReactNode;
  /** Takes the room that a flex column leaves, instead of being a card of fixed height. */
  fill?: boolean;
  ref?: Ref<MapCamera | undefined>;
  /** Laid over the map once it has loaded. */
  children?: ReactNode;
}

export function MapView({
  label,
  regionId,
  centre,
  zoom = 14,
  fit,
  route,
  onTap,
  fallback,
  controls,
  fill,
  ref,
  children,
  ...markers
}: MapViewProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const state = useLiveMap(frame, { label, start: { centre, zoom }, onTap });
  const map = typeof state === 'object' ? state : undefined;
  useBackdrop(map, regionId);
  useImperativeHandle(ref, () => map, [map]);

  const extent = fit?.length ? boundsOf(fit) : undefined;
  const aim = useEffectEvent(() => (extent ? map?.fit(extent, CONTROLS_PX) : map?.moveTo({ centre })));
  const target = String(extent ?? [centre.lat, centre.lon]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a new target moves the map, not a new object
  useEffect(() => aim(), [map, target]);
  useEffect(() => map?.setRoute(route ?? []), [map, route]);

  const zoomBy = (step: number): void => map?.moveTo({ zoom: map.camera().zoom + step });
  return (
    <>
      {state === 'failed' && fallback}
      <div className={fill ? 'map map-fill' : 'map'} hidden={state === 'failed'}>
        <div ref={frame} className="map-frame" dir="ltr" />
        {state === 'loading' && <Loading />}
        {map && (
          <>
            {createPortal(<Markers map={map} {...markers} />, map.overlay)}
            <div className="map-controls">
              {controls}
              <IconButton icon={add} label={t('Zoom in')} onClick={() => zoomBy(1)} />
              <IconButton icon={remove} label={t('Zoom out')} onClick={() => zoomBy(-1)} />
            </div>
            {children}
          </>
        )}
      </div>
    </>
  );
}
