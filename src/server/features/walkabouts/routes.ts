import type { Position } from '../../../contract/geo.ts';
import { forbidden, invalid } from '../../../contract/problem.ts';
import type { Region } from '../../../contract/regions.ts';
import { nameOfStop, routeAlong, whyOutside } from '../../../contract/walkabouts/drafts.ts';
import { type Coordinates, toCoordinates, toPositions, type WalkRoute } from '../../../contract/walkabouts.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { walkThrough } from '../map/index.ts';
import { loadRegion } from '../regions/index.ts';

export async function dutyRegionOf(sql: Sql, { dutyRegionId }: UserRow): Promise<Region> {
  if (!dutyRegionId) throw forbidden('You have no duty region yet. Ask an administrator to set one.');
  return loadRegion(sql, dutyRegionId);
}

export function refuseOutside(
  region: Region,
  { stops, line }: { stops: (Position & { title: string })[]; line: Coordinates | null },
): void {
  for (const [index, stop] of stops.entries()) {
    const reason = whyOutside(region, nameOfStop(stop, index), stop);
    if (reason) throw invalid(`stops.${index}`, reason);
  }
  for (const point of toPositions(line ?? [])) {
    const reason = whyOutside(region, 'Part of the track', point);
    if (reason) throw invalid('line', reason);
  }
}

export async function routeThrough({ db }: Context, regionId: string, stops: Position[]): Promise<WalkRoute> {
  const legs = await walkThrough(db.sql, regionId, stops);
  // A line needs two points, even with a single stop.
  const line = [...stops.slice(0, 1), ...(legs.length > 0 ? legs.flatMap((leg) => leg.line.slice(1)) : stops)];
  const straightTo = legs.flatMap(({ isStraight }, index) => (isStraight ? [index + 2] : []));
  return { ...routeAlong(toCoordinates(line)), straightTo };
}
