import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const feed: AppFeature = {
  name: 'feed',
  screens: [
    { path: '/feed', Screen: lazy(() => import('./FeedScreen.tsx')) },
    { path: '/compose', Screen: lazy(() => import('./ComposeScreen.tsx')), hidesTabs: true },
    {
      path: '/compose/:id',
      Screen: lazy(async () => ({ default: (await import('./ComposeScreen.tsx')).EditScreen })),
      hidesTabs: true,
    },
    { path: '/my-posts', Screen: lazy(() => import('./OwnPosts.tsx')), hidesTabs: true },
  ],
  slots: {
    background: part(() => import('./FeedBackground.tsx')),
    profileSections: part(async () => ({ default: (await import('./OwnPosts.tsx')).OwnPostsSection })),
  },
};
