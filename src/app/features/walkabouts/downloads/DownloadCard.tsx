import { useQuery } from '@tanstack/react-query';
import { checkmarkCircle, cloudDownloadOutline, refreshOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { formatBytes } from '../../../../contract/values/bytes.ts';
import type { Walkabout } from '../../../../contract/walkabouts.ts';
import { useEngine, useIsOnline, useSession, useStore } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { Progress } from '../../../ui/feedback/Progress.tsx';
import { Card } from '../../../ui/layout/List.tsx';
import { lacksLanguage } from '../latest.ts';
import { createDownloads, sizeOfFiles } from './downloads.ts';
import { planMap } from './walk-map.ts';

function useSizeBytes(walk: Walkabout, enabled: boolean): number | undefined {
  const session = useSession();
  return useQuery({
    queryKey: ['download size', walk.id, walk.version],
    queryFn: async () => sizeOfFiles(walk) + (await planMap(session, walk)).sizeBytes,
    enabled,
  }).data;
}

/** `latest` is the newest version known, which may be newer than the one on the device. */
export function DownloadCard({ latest }: { latest: Walkabout }): ReactNode {
  const downloads = useEngine(createDownloads);
  const { whole, partial, progress, error } = useStore(downloads.all)?.find(({ id }) => id === latest.id) ?? {};
  const isOnline = useIsOnline();
  const sizeBytes = useSizeBytes(latest, !whole && isOnline);
  const start = (): void => downloads.start(latest);

  if (progress) {
    const { doneBytes, totalBytes } = progress;
    return (
      <Card>
        <Progress
          label={t('Downloading: {doneSize} of {totalSize}', {
            doneSize: formatBytes(doneBytes),
            totalSize: formatBytes(totalBytes),
          })}
          value={doneBytes}
          max={totalBytes}
        />
        <Button look="outline" small onClick={() => downloads.cancel(latest.id)}>
          {t('Cancel')}
        </Button>
      </Card>
    );
  }
  const update = (
    <Button look="quiet" small disabled={!isOnline} onClick={start}>
      {t('Update [verb]')}
    </Button>
  );
  return (
    <div className="stack">
      <Failure error={error} />
      {!whole && (
        <Button look="outline" icon={cloudDownloadOutline} disabled={!isOnline} onClick={start}>
          {partial ? t('Resume download') : t('Download for offline')}
          {sizeBytes !== undefined && <span className="walk-size">{formatBytes(sizeBytes)}</span>}
        </Button>
      )}
      {!whole && !isOnline && <p className="soft">{t('This walk isn’t downloaded, so it needs a connection.')}</p>}
      {whole &&
        (whole.walk.version < latest.version || lacksLanguage(whole.walk, latest) ? (
          <Notice icon={refreshOutline} action={update}>
            {lacksLanguage(whole.walk, latest)
              ? t('Update your copy to get this walk in your language.')
              : t('This walk has changed. Your copy keeps working until the update is complete.')}
          </Notice>
        ) : (
          <Notice tone="good" icon={checkmarkCircle}>
            {t('Downloaded · {size} · works with no signal', { size: formatBytes(whole.sizeBytes) })}
          </Notice>
        ))}
    </div>
  );
}
