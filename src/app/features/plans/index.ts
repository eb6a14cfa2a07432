import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';

export const plans: AppFeature = {
  name: 'plans',
  slots: {
    cardPicker: lazy(() => import('./CardPicker.tsx')),
    chatCard: lazy(() => import('./ChatCard.tsx')),
    afterCards: lazy(() => import('./ChatWalk.tsx')),
    favourites: lazy(() => import('./FavouritesWalk.tsx')),
    listingEnd: lazy(() => import('./AskAboutPlace.tsx')),
    privateWalk: lazy(() => import('./ClosedStops.tsx')),
  },
};
