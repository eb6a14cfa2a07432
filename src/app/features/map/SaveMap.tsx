import { useQuery } from '@tanstack/react-query';
import { checkmarkCircle, downloadOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import type { StreetMap } from '../../../contract/map.ts';
import { formatBytes } from '../../../contract/values/bytes.ts';
import { useEngine, useIsOnline, useStore } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Progress } from '../../ui/feedback/Progress.tsx';
import { createMapSaver } from './saving.ts';

/** One tap saves the street map, and the button says how large it is. */
export function SaveMap({ regionId, map }: { regionId: string; map: StreetMap }): ReactNode {
  const saver = useEngine(createMapSaver);
  const { saved, running, failed } = useStore(saver.state);
  const isOnline = useIsOnline();
  const copy = saved?.find((each) => each.regionId === regionId);
  const isCurrent = copy?.isWhole && copy.mapId === map.id;
  const {
    data: plan,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['street-map-plan', map.id],
    queryFn: () => saver.plan(regionId),
    enabled: saved !== undefined && !isCurrent && isOnline,
    retry: 2,
  });

  if (!saved) return null;
  if (running?.regionId === regionId)
    return (
      <div className="map-panel map-saving">
        <Progress
          label={t('Saving the map: {doneSize} of {totalSize}', {
            doneSize: formatBytes(running.doneBytes),
            totalSize: formatBytes(running.totalBytes),
          })}
          value={running.doneBytes}
          max={running.totalBytes}
        />
        <Button small look="quiet" onClick={saver.cancel}>
          {t('Cancel')}
        </Button>
      </div>
    );
  if (isCurrent || !isOnline)
    return (
      <p className="map-panel map-note soft" role="status">
        {copy?.isWhole && <Icon icon={checkmarkCircle} />}
        {copy?.isWhole ? t('Saved for offline') : t('This street map is not saved, so parts may be missing')}
      </p>
    );
  const verb = copy ? (copy.isWhole ? t('Update the saved map') : t('Finish saving the map')) : t('Save for offline');
  return (
    <>
      <Failure error={error ?? (failed?.regionId === regionId ? failed.error : undefined)} />
      <Button
        small
        icon={downloadOutline}
        busy={!plan && isFetching}
        disabled={running !== undefined}
        onClick={() => (plan ? saver.save(regionId, plan) : void refetch())}
      >
        {plan ? `${verb} · ${formatBytes(plan.sizeBytes)}` : verb}
      </Button>
    </>
  );
}
