import type { Selectable } from 'kysely';

export interface RegionTables {
  regions: {
    id: string;
    name: string;
    countryCode: string;
    centreLat: number;
    centreLon: number;
    emergencyNumber: string;
    timezone: string;
  };
}

export type RegionRow = Selectable<RegionTables['regions']>;
