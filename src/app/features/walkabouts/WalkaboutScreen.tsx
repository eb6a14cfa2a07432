import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { t } from '../../../contract/language/words.ts';
import { walkaboutPath } from '../../../contract/walkabouts.ts';
import { useEngine, useStore } from '../../runtime/context.ts';
import { OtherLanguage } from '../../ui/feedback/OtherLanguage.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { DownloadCard } from './downloads/DownloadCard.tsx';
import { createDownloads } from './downloads/downloads.ts';
import { useLatestWalk } from './latest.ts';
import { Walk } from './Walk.tsx';

export default function WalkaboutScreen(): ReactNode {
  const { id = '' } = useParams();
  const downloads = useStore(useEngine(createDownloads).all);
  const fetched = useLatestWalk(id);
  const copy = downloads?.find((each) => each.id === id)?.whole?.walk;
  // The device's copy is sure to play, even if the walk has changed or been withdrawn. A private one has nothing to play.
  const isRemade = copy?.isPrivate && copy.version < (fetched.data?.version ?? 0);
  const walk = downloads && (isRemade ? fetched.data : (copy ?? fetched.data));
  if (!walk) {
    return (
      <Screen title={t('Walkabout')} back="/explore">
        <Loaded from={{ ...fetched, data: undefined, error: downloads && fetched.error }}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Walk key={id} walk={walk} path={walkaboutPath(id)} back="/explore">
      {!walk.isPrivate && <OtherLanguage text={walk.language} />}
      <DownloadCard latest={fetched.data ?? walk} />
    </Walk>
  );
}
