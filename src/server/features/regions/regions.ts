import { minBy } from 'es-toolkit';
import { mainNumberIn } from '../../../contract/emergency.ts';
import { distanceM, type Position } from '../../../contract/geo.ts';
import { msg } from '../../../contract/language/words.ts';
import { conflict, invalid } from '../../../contract/problem.ts';
import { centreOf, type Region } from '../../../contract/regions.ts';
import { fold } from '../../../contract/values/text.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { RegionRow } from '../../db/tables/regions.ts';
import { notFound } from '../../not-found.ts';
import { findCities } from '../../ports/geocoder/gazetteer.ts';
import { withSubdivision } from './subdivisions.ts';

const REGION = ['id', 'name', 'countryCode', 'centreLat', 'centreLon', 'emergencyNumber', 'timezone'] as const;

export async function listRegions(sql: Sql): Promise<Region[]> {
  return (await sql.selectFrom('regions').select(REGION).orderBy('id').execute()).map(withSubdivision);
}

export async function loadRegion(sql: Sql, id: string): Promise<Region> {
  const region = await sql.selectFrom('regions').select(REGION).where('id', '=', id).executeTakeFirst();
  if (!region) throw notFound('region');
  return withSubdivision(region);
}

export async function regionAddedAt(sql: Sql, id: string): Promise<number> {
  return (await sql.selectFrom('regions').select('addedAt').where('id', '=', id).executeTakeFirstOrThrow()).addedAt;
}

/** The region that a city's name would make. `near` tells namesakes apart. Nothing is stored yet. */
export async function planRegion(sql: Sql, name: string, countryCode?: string, near?: Position): Promise<RegionRow> {
  const found = findCities(name).filter((each) => countryCode === undefined || each.countryCode === countryCode);
  const city = near ? minBy(found, (each) => distanceM(each, near)) : found[0];
  if (!city)
    throw invalid(
      'name',
      countryCode
        ? msg('No city called “{name}” was found in {countryCode}.', { name, countryCode })
        : msg('No city called “{name}” was found.', { name }),
    );
  const served = await listRegions(sql);
  const same = served.find((region) => distanceM(centreOf(region), city) < 1);
  if (same)
    throw conflict(
      'region_exists',
      msg('{city} is already served, as the region “{id}”.', { city: same.name, id: same.id }),
    );

  const plain = fold(city.name).replaceAll(' ', '-');
  let id = plain;
  for (let copy = 2; served.some((region) => region.id === id); copy++) id = `${plain}-${copy}`;
  return {
    id,
    name: city.name,
    countryCode: city.countryCode,
    centreLat: city.lat,
    centreLon: city.lon,
    emergencyNumber: mainNumberIn(city.countryCode),
    timezone: city.timezone,
  };
}

export async function addRegion({ sql }: Transaction, region: RegionRow, addedAt = Date.now()): Promise<Region> {
  const added = await sql
    .insertInto('regions')
    .values({ ...region, addedAt })
    .onConflict((clash) => clash.doNothing())
    .returning(REGION)
    .executeTakeFirst();
  if (!added) throw conflict('region_exists', msg('The region “{id}” was added a moment ago.', { id: region.id }));
  return withSubdivision(added);
}

export async function setEmergencyNumber({ sql }: Transaction, id: string, emergencyNumber: string): Promise<void> {
  await sql.updateTable('regions').set({ emergencyNumber }).where('id', '=', id).execute();
}

/** Holds the region's row until the commit. */
export async function lockRegion({ sql }: Transaction, id: string): Promise<void> {
  const region = await sql
    .updateTable('regions')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!region) throw notFound('region');
}
