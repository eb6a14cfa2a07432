import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const plans: AppFeature = {
  name: 'plans',
  slots: {
    'plans.CardPicker': part(() => import('./CardPicker.tsx')),
    'plans.ChatCard': part(() => import('./ChatCard.tsx')),
    'plans.ChatWalk': part(() => import('./ChatWalk.tsx')),
    'plans.FavouritesWalk': part(() => import('./FavouritesWalk.tsx')),
    'plans.AskAboutPlace': part(() => import('./AskAboutPlace.tsx')),
    'plans.ClosedStops': part(() => import('./ClosedStops.tsx')),
  },
};
