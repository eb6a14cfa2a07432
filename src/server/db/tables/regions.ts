import type { Selectable } from 'kysely';
import type { EpochMs } from './core.ts';

export interface RegionTables {
  regions: {
    id: string;
    name: string;
    countryCode: string;
    centreLat: number;
    centreLon: number;
    emergencyNumber: string;
    timezone: string;
    addedAt: EpochMs;
  };
}

export type RegionRow = Omit<Selectable<RegionTables['regions']>, 'addedAt'>;
