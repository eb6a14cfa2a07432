import { lazy } from 'react';
import type { Walkabout } from '../../../contract/walkabouts.ts';
import type { Session } from '../../runtime/session.ts';
import type { AppFeature } from '../../runtime/slots.tsx';

export async function receivePrivateWalk(session: Session, walk: Walkabout): Promise<void> {
  await (await import('./private-walk.ts')).receive(session, walk);
}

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
    banner: lazy(() => import('./editor/UploadsBanner.tsx')),
    signOutWarning: lazy(() => import('./editor/UploadsWarning.tsx')),
    dock: lazy(() => import('./player/MiniPlayer.tsx')),
    audioGuide: lazy(() => import('./player/AudioGuide.tsx')),
    audioField: lazy(() => import('./editor/AudioField.tsx')),
    profileSections: lazy(() => import('./downloads/DownloadList.tsx')),
    staffTools: lazy(() => import('./editor/EditorRow.tsx')),
  },
};
