import { type Walkabout, walkaboutsApi } from '../../../contract/walkabouts.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';

/** The newest version known, checked whenever the screen comes back. Every screen asks here, so they agree about updates. */
export function useLatestWalk(id: string): Fetched<Walkabout> {
  return useApi(walkaboutsApi.get, { params: { id } }, { save: 'private', enabled: useIsShown() });
}
