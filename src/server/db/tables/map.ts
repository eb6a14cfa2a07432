import type { OsmImport } from '../../../contract/map/osm-import.ts';
import type { EpochMs } from './core.ts';

export interface MapTables {
  maps: {
    id: string;
    /** Null while it is being written, and once it has been replaced. */
    regionId: string | null;
    /** JSON. */
    facts: string;
    /** When one with no region may be removed. */
    keepUntil: number;
  };
  /** A map's tiles and the parts of its walking graph, gzipped. */
  mapFiles: { mapId: string; name: string; sizeBytes: number; bytes: Buffer };
  osmImports: {
    id: string;
    regionId: string;
    /** An `OsmOrder`, as JSON. */
    order: string;
    status: OsmImport['status'];
    partsReceived: number;
    progress: string;
    outcome: string;
    /** The outcome in each language, as JSON. Null while there is none, and in a row from 0.2.0 or before. */
    outcomes: string | null;
    startedAt: EpochMs;
  };
}

export type OsmImportRow = MapTables['osmImports'];
