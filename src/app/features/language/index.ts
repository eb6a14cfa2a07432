import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

/** For someone who is signed out, and so has no Profile. */
export const LanguageButton = part(() => import('./LanguageButton.tsx'));

export const language: AppFeature = {
  name: 'language',
  slots: {
    profileRows: part(() => import('./LanguageRow.tsx')),
    background: part(() => import('./FollowAccount.tsx')),
  },
};
