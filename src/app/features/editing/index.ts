import { lazy } from 'react';
import { part } from '../../runtime/part.tsx';
import type { AppFeature } from '../../runtime/slots.tsx';

export const editing: AppFeature = {
  name: 'editing',
  screens: [
    { path: '/staff/listings', Screen: lazy(() => import('./ListingsScreen.tsx')) },
    { path: '/staff/listings/:id', Screen: lazy(() => import('./ListingEditorScreen.tsx')), hidesTabs: true },
    { path: '/staff/guides', Screen: lazy(() => import('./GuidesScreen.tsx')) },
    { path: '/staff/guides/:id', Screen: lazy(() => import('./GuideEditorScreen.tsx')), hidesTabs: true },
    { path: '/staff/import', Screen: lazy(() => import('./ImportScreen.tsx')), hidesTabs: true },
  ],
  slots: { staffTools: part(() => import('./EditorTools.tsx')) },
};
