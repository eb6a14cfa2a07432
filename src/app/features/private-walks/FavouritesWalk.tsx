import type { ReactNode } from 'react';
import { privateWalksApi } from '../../../contract/private-walks.ts';
import { MakeWalk } from './MakeWalk.tsx';

export default function FavouritesWalk({ regionId, count }: { regionId: string; count: number }): ReactNode {
  return <MakeWalk endpoint={privateWalksApi.fromFavourites} id={regionId} placeCount={count} />;
}
