import { footstepsOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { formatBytes } from '../../../../contract/values/bytes.ts';
import { type Walkabout, walkaboutPath } from '../../../../contract/walkabouts.ts';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../../ui/layout/List.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { useLatestWalk } from '../latest.ts';
import { PrivateWalks } from '../PrivateWalks.tsx';
import { createDownloads, type DownloadState } from './downloads.ts';

function describe({ whole, progress }: DownloadState, latestVersion: number): string {
  if (progress) return `Downloading: ${formatBytes(progress.doneBytes)} of ${formatBytes(progress.totalBytes)}`;
  if (!whole) return 'Not finished. Open it to resume.';
  return `${formatBytes(whole.sizeBytes)}${whole.walk.version < latestVersion ? ' · Update available' : ''}`;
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
        detail={describe(download, latest?.version ?? 0)}
        to={walkaboutPath(walk.id)}
        action={<IconButton icon={trashOutline} label={`Remove ${walk.title}`} onClick={() => setIsAsking(true)} />}
      />
      <Confirm
        title="Remove this download?"
        action="Remove"
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={() => downloads.remove(walk.id)}
      >
        “{walk.title}” will need a connection again.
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
      <Section title="Downloads">
        <List>{rows}</List>
        {rows?.length === 0 && <p className="soft">Download a walkabout from Explore, and it plays with no signal.</p>}
      </Section>
      <PrivateWalks />
    </>
  );
}
