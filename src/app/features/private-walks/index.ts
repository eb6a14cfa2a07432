import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const privateWalks: AppFeature = {
  name: 'private-walks',
  slots: {
    'private-walks.CardPicker': part(() => import('./CardPicker.tsx')),
    'private-walks.ChatCard': part(() => import('./ChatCard.tsx')),
    'private-walks.ChatWalk': part(() => import('./ChatWalk.tsx')),
    'private-walks.FavouritesWalk': part(() => import('./FavouritesWalk.tsx')),
    'private-walks.AskAboutPlace': part(() => import('./AskAboutPlace.tsx')),
    'private-walks.ClosedStops': part(() => import('./ClosedStops.tsx')),
  },
};
