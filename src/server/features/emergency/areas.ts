import { DEFAULT_SERVICE_RADIUS_KM, EmergencyLines, type ServiceArea } from '../../../contract/emergency.ts';
import { toTimestamp } from '../../../contract/endpoint.ts';
import type { Sql } from '../../db/db.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import type { Tables } from '../../db/tables.ts';
import { listRegions } from '../regions/index.ts';

export function toServiceArea(region: RegionRow, row: Tables['serviceAreas'] | undefined): ServiceArea {
  return {
    ...region,
    serviceRadiusKm: row?.serviceRadiusKm ?? DEFAULT_SERVICE_RADIUS_KM,
    confirmed: row ? { ...EmergencyLines.parse(row), at: toTimestamp(row.confirmedAt) } : null,
  };
}

export async function listServiceAreas(sql: Sql): Promise<ServiceArea[]> {
  const rows = await sql.selectFrom('serviceAreas').selectAll().execute();
  const byRegion = new Map(rows.map((row) => [row.regionId, row]));
  return (await listRegions(sql)).map((region) => toServiceArea(region, byRegion.get(region.id)));
}
