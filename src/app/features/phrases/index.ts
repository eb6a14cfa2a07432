import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export { Phrased } from './Phrased.tsx';

/** For the sheet from which something is added to a chat. */
export const PhrasePicker = part(() => import('./PhrasePicker.tsx'));
export const SendHealthCard = part(() => import('./health-card/SendHealthCard.tsx'));

export const phrases: AppFeature = {
  name: 'phrases',
  screens: [
    { path: '/phrases', Screen: lazy(() => import('./PhrasesScreen.tsx')), for: 'anyone', hidesTabs: true },
    { path: '/phrases/:id', Screen: lazy(() => import('./PhraseScreen.tsx')), for: 'anyone', hidesTabs: true },
    {
      path: '/health-card',
      Screen: lazy(() => import('./health-card/HealthCardScreen.tsx')),
      for: 'anyone',
      hidesTabs: true,
    },
    { path: '/health-card/edit', Screen: lazy(() => import('./health-card/EditScreen.tsx')), hidesTabs: true },
  ],
  slots: {
    // It draws nothing, and is there because this slot alone is on every screen, signed in or not.
    banner: part(() => import('./KeepBooks.tsx').catch(() => ({ default: () => null }))),
    'phrases.SosLinks': part(() => import('./SosLinks.tsx')),
    profileRows: part(() => import('./ProfileRows.tsx')),
    signOutWarning: part(() => import('./health-card/SignOutWarning.tsx')),
  },
};
