import { type RefObject, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import type { Position } from '../../../../contract/geo.ts';
import type { Camera, LiveMap, Streets } from '../../../ports/map/port.ts';
import { useIsOnline, useServices } from '../../../runtime/context.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { openStreets } from '../streets.ts';

const darkScheme = matchMedia('(prefers-color-scheme: dark)');

function watchScheme(listener: () => void): () => void {
  darkScheme.addEventListener('change', listener);
  return () => darkScheme.removeEventListener('change', listener);
}

export interface OpenedMap extends LiveMap {
  /** Counts the frames in which the camera moved. */
  moves: Store<number>;
}

interface Options {
  label: string;
  start: Camera;
  onTap?(position: Position): void;
}

/** A map that failed is tried again when the connection comes back. */
export function useLiveMap(frame: RefObject<HTMLElement | null>, options: Options): OpenedMap | 'loading' | 'failed' {
  const [map, setMap] = useState<OpenedMap | 'loading' | 'failed'>('loading');
  const [attempt, setAttempt] = useState(0);
  const { isOnline } = useServices().connection;
  const latest = useEffectEvent(() => options);

  useEffect(() => {
    if (map === 'failed') return isOnline.subscribe(() => isOnline.get() && setAttempt((count) => count + 1));
  }, [map, isOnline]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: each attempt opens the map afresh
  useEffect(() => {
    const container = document.createElement('div');
    const moves = createStore(0);
    const events = { onMove: () => moves.set(moves.get() + 1), onTap: (at: Position) => latest().onTap?.(at) };
    frame.current?.append(container);
    setMap('loading');
    const opening = import('../../../ports/map/arcgis/index.ts').then(({ openArcGisMap }) =>
      openArcGisMap(container, latest().label, latest().start, events),
    );
    opening.then(
      (opened) => container.isConnected && setMap({ ...opened, moves }),
      () => container.isConnected && setMap('failed'),
    );
    return () => {
      container.remove();
      opening.then((opened) => opened.close()).catch(() => undefined);
    };
  }, [frame, attempt]);
  return map;
}

/** Keeps the region's streets under the map, through changes of colour scheme and connection. */
export function useBackdrop(map: LiveMap | undefined, regionId: string | undefined): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isDark = useSyncExternalStore(watchScheme, () => darkScheme.matches);
  const [found, setFound] = useState<{ streets: Streets | undefined; isOnline: boolean }>();

  useEffect(() => {
    let isWanted = true;
    const opening = regionId ? openStreets(services, regionId) : Promise.resolve(undefined);
    // Drawing afresh blanks the map for a moment, which a flickering signal must not cause for nothing.
    const isAsGood = (shown: Streets | undefined, fresh: Streets | undefined): boolean =>
      shown?.map.id === fresh?.map.id && !services.settings.esri && !(isOnline && shown?.hasGaps());
    void opening.then(
      (streets) => isWanted && setFound((old) => (old && isAsGood(old.streets, streets) ? old : { streets, isOnline })),
    );
    return () => {
      isWanted = false;
    };
  }, [services, regionId, isOnline]);

  useEffect(() => {
    if (found) map?.setBackdrop({ ...found, isDark, esri: services.settings.esri });
  }, [map, found, isDark, services]);
}
