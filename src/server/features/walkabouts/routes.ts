import type { Position } from '../../../contract/geo.ts';
import { msg, t } from '../../../contract/language/words.ts';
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
  if (!dutyRegionId) throw forbidden(msg('You have no duty region yet. Ask an administrator to set one.'));
  return loadRegion(sql, dutyRegionId);
}

/** `why` is asked again in the caller's language. */
export function refuseIf(field: string, why: () => string | undefined): void {
  if (why()) throw invalid(field, () => why() ?? '');
}

export function refuseOutside(
  region: Region,
  { stops, line }: { stops: (Position & { title: string })[]; line: Coordinates | null },
): void {
  for (const [index, stop] of stops.entries()) {
    refuseIf(`stops.${index}`, () => whyOutside(region, nameOfStop(stop, index), stop));
  }
  for (const point of toPositions(line ?? [])) {
    refuseIf('line', () => whyOutside(region, t('Part of the track'), point));
  }
}

export async function routeThrough({ db }: Context, regionId: string, stops: Position[]): Promise<WalkRoute> {
  const legs = await walkThrough(db.sql, regionId, stops);
  // A line needs two points, even with a single stop.
  const line = [...stops.slice(0, 1), ...(legs.length > 0 ? legs.flatMap((leg) => leg.line.slice(1)) : stops)];
  const straightTo = legs.flatMap(({ isStraight }, index) => (isStraight ? [index + 2] : []));
  return { ...routeAlong(toCoordinates(line)), straightTo };
}
