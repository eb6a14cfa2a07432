import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { walkaboutPath, walkaboutsApi } from '../../../contract/walkabouts.ts';
import { useEngine, useStore } from '../../runtime/context.ts';
import { useApi } from '../../runtime/queries.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Loaded } from '../../ui/States.tsx';
import { DownloadCard } from './downloads/DownloadCard.tsx';
import { createDownloads } from './downloads/downloads.ts';
import { Walk } from './Walk.tsx';

export default function WalkaboutScreen(): ReactNode {
  const { id = '' } = useParams();
  const downloads = useStore(useEngine(createDownloads).all);
  const fetched = useApi(walkaboutsApi.get, { params: { id } }, { save: 'private' });
  // The device's copy is the one that is sure to play, even if the walk has changed or been withdrawn.
  const walk = downloads && (downloads.find((each) => each.id === id)?.whole?.walk ?? fetched.data);
  if (!walk) {
    return (
      <Screen title="Walkabout" back="/explore">
        <Loaded from={{ ...fetched, data: undefined, error: downloads && fetched.error }}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Walk key={id} walk={walk} path={walkaboutPath(id)} back="/explore">
      <DownloadCard latest={fetched.data ?? walk} />
    </Walk>
  );
}
