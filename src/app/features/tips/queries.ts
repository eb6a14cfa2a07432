import type { Page } from '../../../contract/endpoint.ts';
import { type Tip, tipsApi } from '../../../contract/tips.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';

/** A region's approved tips, which are kept for offline answers. */
export function useTips(regionId: string): Fetched<Page<Tip>> {
  return useApi(tipsApi.approved, { params: { id: regionId } }, { save: 'shared', live: true });
}
