import { footstepsOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { formatBytes } from '../../../../contract/values/bytes.ts';
import { type Walkabout, walkaboutPath } from '../../../../contract/walkabouts.ts';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../../ui/layout/List.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { lacksLanguage, useLatestWalk } from '../latest.ts';
import { PrivateWalks } from '../PrivateWalks.tsx';
import { createDownloads, type DownloadState } from './downloads.ts';

function describe({ whole, progress }: DownloadState, latest: Walkabout | undefined): string {
  if (progress)
    return t('Downloading: {doneSize} of {totalSize}', {
      doneSize: formatBytes(progress.doneBytes),
      totalSize: formatBytes(progress.totalBytes),
    });
  if (!whole) return t('Not finished. Open it to resume.');
  const size = formatBytes(whole.sizeBytes);
  const isOutdated = latest && (whole.walk.version < latest.version || lacksLanguage(whole.walk, latest));
  return isOutdated ? `${size} · ${t('Update available')}` : size;
}

function DownloadRow({ download, walk }: { download: DownloadState; walk: Walkabout }): ReactNode {
  const downloads = useEngine(createDownloads);
  const [isAsking, setIsAsking] = useState(false);
  const latest = useLatestWalk(walk.id).data;
  return (
    <>
      <Row
        icon={footstepsOutline}
        tone={download.whole ? 'info' : 'caution'}
        title={walk.title}
        detail={describe(download, latest)}
        to={walkaboutPath(walk.id)}
        action={
          <IconButton
            icon={trashOutline}
            label={t('Remove {title}', { title: walk.title })}
            onClick={() => setIsAsking(true)}
          />
        }
      />
      <Confirm
        title={t('Remove this download?')}
        action={t('Remove')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={() => downloads.remove(walk.id)}
      >
        {t('“{title}” will need a connection again.', { title: walk.title })}
      </Confirm>
    </>
  );
}

export default function DownloadList(): ReactNode {
  const all = useStore(useEngine(createDownloads).all);
  const rows = all?.flatMap((download) => {
    const walk = download.whole?.walk ?? download.partial;
    return walk ? [<DownloadRow key={walk.id} download={download} walk={walk} />] : [];
  });
  return (
    <>
      <Section title={t('Downloads')}>
        <List>{rows}</List>
        {rows?.length === 0 && (
          <p className="soft">{t('Download a walkabout from Explore, and it plays with no signal.')}</p>
        )}
      </Section>
      <PrivateWalks />
    </>
  );
}
