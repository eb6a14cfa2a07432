import { type AssistRequest, assistApi, isLive } from '../../../contract/assist.ts';
import { useUser } from '../../runtime/context.ts';
import { type FetchedPages, usePages } from '../../runtime/queries.ts';

/** Those that the user made, or handles as an operator. */
export function useOwnRequests(): FetchedPages<AssistRequest> {
  const { role } = useUser();
  const enabled = role === 'traveller' || role === 'operator';
  return usePages(assistApi.list, {}, { live: true, save: 'private', enabled });
}

/** Those that the user is handling now. */
export function useHeldRequests(): AssistRequest[] {
  const me = useUser().id;
  return useOwnRequests().data?.filter((request) => request.operatorId === me && isLive(request)) ?? [];
}
