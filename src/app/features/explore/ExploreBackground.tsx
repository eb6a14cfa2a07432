import type { ReactNode } from 'react';
import { useEngine } from '../../runtime/context.ts';
import { createFavourites } from './favourites.ts';
import { useCatalogue, useWalkabouts } from './queries.ts';

/** Saves a region as soon as it is chosen, and sends favourites marked offline, whichever screen is open. */
export default function ExploreBackground(): ReactNode {
  useCatalogue();
  useWalkabouts();
  useEngine(createFavourites);
  return null;
}
