import { accountApi } from '../../../contract/account.ts';
import { type Region, regionsApi } from '../../../contract/regions.ts';
import { useUser } from '../../runtime/context.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';

export function useRegions(): Fetched<Region[]> {
  const regions = useApi(regionsApi.list, {}, { save: 'shared' });
  return { ...regions, data: regions.data?.items };
}

/** The region being browsed. The tabs are shown only once there is one. */
export function useRegionId(): string {
  return useUser().regionId ?? '';
}

/** The given region, or else the one being browsed. */
export function useRegion(id?: string | null): Region | undefined {
  const browsedId = useRegionId();
  return useRegions().data?.find((region) => region.id === (id ?? browsedId));
}

export async function switchRegion({ api, updateUser }: Session, regionId: string): Promise<void> {
  updateUser(await api(accountApi.updateMe, { body: { regionId } }));
}
