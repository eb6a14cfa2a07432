import { toPositions, type Walkabout } from '../../../../contract/walkabouts.ts';
import type { Session } from '../../../runtime/session.ts';
import { listSavedStreets, planStreets, removeStreets, type StreetsPlan } from '../../map/index.ts';

const OWNER = 'walkabout ';

export function planMap(session: Session, { id, regionId, route, stops }: Walkabout): Promise<StreetsPlan> {
  // An imported line need not pass every stop.
  return planStreets(session, { owner: OWNER + id, regionId, along: [...toPositions(route.coordinates), ...stops] });
}

/** Also clears the maps of private walks, whose downloads went at a sign-out. */
export async function removeMapsExcept(session: Session, ids: () => Promise<string[]>): Promise<void> {
  const owners = (await listSavedStreets(session)).map(({ owner }) => owner);
  const kept = new Set((await ids()).map((id) => OWNER + id));
  for (const owner of owners) if (owner.startsWith(OWNER) && !kept.has(owner)) await removeStreets(session, owner);
}
