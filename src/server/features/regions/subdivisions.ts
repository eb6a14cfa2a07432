import { centreOf, type Region } from '../../../contract/regions.ts';
import { areaName } from '../../ports/geocoder/area-names.ts';
import { areaCodeAt } from '../../ports/geocoder/gazetteer.ts';

const known = new Map<string, string | undefined>();

/** Worked out from the centre and never stored, so every region has it, however it was added. */
export function withSubdivision<Row extends Region>(region: Row): Row & Pick<Region, 'subdivision'> {
  const key = `${region.countryCode} ${region.centreLat} ${region.centreLon}`;
  if (!known.has(key)) known.set(key, areaName(region.countryCode, areaCodeAt(region.countryCode, centreOf(region))));
  const subdivision = known.get(key);
  return subdivision ? { ...region, subdivision } : region;
}
