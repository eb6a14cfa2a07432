import { isWithinReach } from '../../../../contract/regions.ts';
import { MINUTE_MS } from '../../../../contract/values/time.ts';
import { type KnownPosition, usePosition } from '../../../runtime/position.ts';
import { useIsShown } from '../../../runtime/shown.ts';
import { useRegion } from '../../regions/index.ts';

const RENEW_EVERY_MS = MINUTE_MS;

/** The position while it is in the region. Distances would tell someone who is planning from home nothing. */
export function useNear(regionId?: string): KnownPosition {
  const region = useRegion(regionId);
  const { fix, locate } = usePosition(RENEW_EVERY_MS, useIsShown());
  return { fix: fix && region && isWithinReach(region, fix) ? fix : undefined, locate };
}
