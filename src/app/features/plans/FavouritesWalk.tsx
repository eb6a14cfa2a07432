import type { ReactNode } from 'react';
import { plansApi } from '../../../contract/plans.ts';
import { MakeWalk } from './MakeWalk.tsx';

export default function FavouritesWalk({ regionId, count }: { regionId: string; count: number }): ReactNode {
  return <MakeWalk endpoint={plansApi.fromFavourites} id={regionId} placeCount={count} />;
}
