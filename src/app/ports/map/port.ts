import type { Position } from '../../../contract/geo.ts';
import type { Bounds, StreetMap, Tile } from '../../../contract/map.ts';
import type { EsriSettings } from '../../../contract/system/providers.ts';

/** A region's own street map, from the device or the server. */
export interface Streets {
  map: StreetMap;
  /** Empty where there is no tile, or none can be had now. */
  readTile(tile: Tile): Promise<ArrayBuffer>;
  /** Whether a tile that was asked for could not be had. */
  hasGaps(): boolean;
}

export interface Backdrop {
  streets: Streets | undefined;
  /** With it, Esri's basemap takes the place of the streets for as long as it can be had. */
  esri: EsriSettings | undefined;
  isDark: boolean;
  isOnline: boolean;
}

export interface Camera {
  centre: Position;
  /** As in vector tiles: at 0 the world is 512 pixels wide. */
  zoom: number;
}

export interface MapEvents {
  /** On every frame in which the camera has moved. */
  onMove(): void;
  /** A tap anywhere but on a button of the overlay. */
  onTap(position: Position): void;
}

export interface LiveMap {
  /** Covers the map. A drag that starts on one of its buttons still moves the map. */
  overlay: HTMLElement;
  camera(): Camera & { bounds: Bounds };
  toScreen(position: Position): { x: number; y: number };
  moveTo(camera: Partial<Camera>): void;
  /** Keeps clear of a strip at the right, where the buttons are. */
  fit(bounds: Bounds, coveredPx: number): void;
  setBackdrop(backdrop: Backdrop): void;
  setRoute(line: readonly Position[]): void;
  close(): void;
}

export const MAX_ZOOM = 19;

/** Fails where there is no WebGL 2, or the map's code cannot be had. */
export type OpenMap = (container: HTMLElement, label: string, camera: Camera, events: MapEvents) => Promise<LiveMap>;
