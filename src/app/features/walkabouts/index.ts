import { lazy } from 'react';
import type { Walkabout } from '../../../contract/walkabouts.ts';
import { part } from '../../runtime/part.tsx';
import type { Session } from '../../runtime/session.ts';
import type { AppFeature } from '../../runtime/slots.tsx';

export async function receivePrivateWalk(session: Session, walk: Walkabout): Promise<void> {
  await (await import('./private-walk.ts')).receive(session, walk);
}

export const AudioField = part(() => import('./editor/AudioField.tsx'));

export const walkabouts: AppFeature = {
  name: 'walkabouts',
  screens: [
    { path: '/explore/walkabouts/:id', Screen: lazy(() => import('./WalkaboutScreen.tsx')) },
    { path: '/staff/walkabouts', Screen: lazy(() => import('./editor/DraftsScreen.tsx')) },
    { path: '/staff/walkabouts/:id', Screen: lazy(() => import('./editor/EditorScreen.tsx')), hidesTabs: true },
    {
      path: '/staff/walkabouts/:id/preview',
      Screen: lazy(() => import('./editor/PreviewScreen.tsx')),
      hidesTabs: true,
    },
  ],
  slots: {
    banner: part(() => import('./editor/UploadsBanner.tsx')),
    signOutWarning: part(() => import('./editor/UploadsWarning.tsx')),
    'walkabouts.MiniPlayer': part(() => import('./player/MiniPlayer.tsx')),
    'walkabouts.AudioGuide': part(() => import('./player/AudioGuide.tsx')),
    profileSections: part(() => import('./downloads/DownloadList.tsx')),
    staffTools: part(() => import('./editor/EditorRow.tsx')),
  },
};
