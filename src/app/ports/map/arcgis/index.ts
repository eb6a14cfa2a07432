import { clamp } from 'es-toolkit';
import type { Position } from '../../../../contract/geo.ts';
import type { Bounds } from '../../../../contract/map.ts';
import { type Camera, MAX_ZOOM, type OpenMap } from '../port.ts';
import { paletteFor } from '../style.ts';
import { showBackdrop } from './basemap.ts';
import { loadSdk } from './load.ts';
import './view.css';

const TILE_PIXELS = 512;
const MIN_ZOOM = 2;
const FIT_MARGIN_PIXELS = 48;
const FIT_MAX_ZOOM = 16.5;

export const openArcGisMap: OpenMap = async (container, label, start, events) => {
  const sdk = await loadSdk();
  const pointAt = ({ lat, lon }: Position): InstanceType<typeof sdk.Point> =>
    new sdk.Point({ latitude: lat, longitude: lon, spatialReference: { wkid: 3857 } });
  const positionOf = (point: { latitude?: number | null; longitude?: number | null } | null | undefined): Position => ({
    lat: point?.latitude ?? 0,
    lon: ((((point?.longitude ?? 0) % 360) + 540) % 360) - 180,
  });
  // With its own levels the view zooms past the last tiles, and works with none.
  const { lods } = sdk.TileInfo.create({ size: TILE_PIXELS, numLODs: MAX_ZOOM + 1 });
  const worldScale = lods[0]?.scale ?? 1;
  const scaleAt = (zoom: number): number => worldScale / 2 ** clamp(zoom, MIN_ZOOM, MAX_ZOOM);

  const routes = new sdk.GraphicsLayer();
  const map = new sdk.EsriMap({ layers: [routes] });
  const view = new sdk.MapView({
    container: container as HTMLDivElement,
    map,
    aria: { label },
    spatialReference: { wkid: 3857 },
    center: pointAt(start.centre),
    scale: scaleAt(start.zoom),
    constraints: { lods, minZoom: MIN_ZOOM, rotationEnabled: false, snapToZoom: false },
    popupEnabled: false,
    ui: { components: [] },
  });
  await view.when().catch((error: unknown) => {
    view.destroy();
    throw error;
  });

  const overlay = document.createElement('div');
  container.querySelector('.esri-view-surface')?.append(overlay);
  // The view captures the pointer, and alone can tell a tap from a drag, so it passes taps on to buttons.
  let pressed: HTMLElement | null = null;
  container.addEventListener('pointerdown', ({ target }) => (pressed = (target as Element).closest('button')), true);
  overlay.addEventListener('click', (event) => event.detail > 0 && event.stopPropagation(), true);
  view.on('immediate-click', ({ mapPoint }) => (pressed ? pressed.click() : events.onTap(positionOf(mapPoint))));
  sdk.watch(() => view.extent, events.onMove, { sync: true });
  sdk.watch(
    () => view.updating,
    (isDrawing) => container.setAttribute('aria-busy', String(isDrawing)),
    { initial: true },
  );

  // Each frame that it draws holds up taps and sound, even when it has been scrolled out of sight.
  const sight = new IntersectionObserver((changes) =>
    container.toggleAttribute('data-out-of-sight', !changes.at(-1)?.isIntersecting),
  );
  sight.observe(container);

  let isDark = false;
  let route: readonly Position[] = [];
  function drawRoute(): void {
    const { route: colour, routeEdge } = paletteFor(isDark);
    const geometry = { type: 'polyline' as const, paths: [route.map(({ lat, lon }) => [lon, lat])] };
    const stroke = (color: string, width: number): InstanceType<typeof sdk.Graphic> =>
      new sdk.Graphic({ geometry, symbol: { type: 'simple-line', color, width, cap: 'round', join: 'round' } });
    routes.removeAll();
    if (route.length > 1) routes.addMany([stroke(routeEdge, 6.5), stroke(colour, 3.5)]);
  }

  function moveTo({ centre, zoom }: Partial<Camera>, animate = true): void {
    const target = { center: centre && pointAt(centre), scale: zoom === undefined ? undefined : scaleAt(zoom) };
    // It rejects when a gesture interrupts it.
    view.goTo(target, { animate, duration: 350 }).catch(() => undefined);
  }

  return {
    overlay,
    camera() {
      const southWest = positionOf(view.toMap({ x: 0, y: view.height }));
      const northEast = positionOf(view.toMap({ x: view.width, y: 0 }));
      const bounds: Bounds = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
      return { centre: positionOf(view.center), zoom: Math.log2(worldScale / view.scale), bounds };
    },
    toScreen: (position) => view.toScreen(pointAt(position)) ?? { x: -1000, y: -1000 },
    moveTo,
    fit([west, south, east, north], coveredPx) {
      const [low, high] = [pointAt({ lat: south, lon: west }), pointAt({ lat: north, lon: east })];
      const room = (pixels: number): number => Math.max(64, pixels - 2 * FIT_MARGIN_PIXELS);
      const resolution = Math.max(
        (high.x - low.x) / room(view.width - coveredPx),
        (high.y - low.y) / room(view.height),
      );
      const zoom = Math.min(FIT_MAX_ZOOM, Math.log2((lods[0]?.resolution ?? 1) / resolution));
      const shift = (coveredPx / 2) * (360 / (TILE_PIXELS * 2 ** zoom));
      moveTo({ centre: { lat: (south + north) / 2, lon: (west + east) / 2 + shift }, zoom }, false);
    },
    setBackdrop(backdrop) {
      showBackdrop(sdk, map, backdrop);
      isDark = backdrop.isDark;
      view.attributionMode = isDark ? 'dark' : 'light';
      drawRoute();
    },
    setRoute(line) {
      route = line;
      drawRoute();
    },
    close() {
      sight.disconnect();
      view.destroy();
    },
  };
};
