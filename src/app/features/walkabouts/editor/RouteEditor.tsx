import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { alertCircleOutline, documentOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useState } from 'react';
import { formatDistance } from '../../../../contract/geo.ts';
import { joinSentences } from '../../../../contract/language/sentences.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { invalid } from '../../../../contract/problem.ts';
import { centreOf, type Region } from '../../../../contract/regions.ts';
import { formatMinutes } from '../../../../contract/values/duration.ts';
import { draftsApi, routeAlong, walkMinutes } from '../../../../contract/walkabouts/drafts.ts';
import { stopsOffLine } from '../../../../contract/walkabouts/off-line.ts';
import { toPositions } from '../../../../contract/walkabouts.ts';
import { useAction } from '../../../runtime/action.ts';
import { useSession } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { FileButton } from '../../../ui/controls/FileButton.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { RouteMap, StraightLines } from '../RouteMap.tsx';
import { type Editing, newStop } from './editing.ts';

const OFF_LINE_SHOWN = 3;

interface RouteEditorProps {
  region: Region;
  editing: Editing;
  onOpen(key: string | undefined): void;
}

export function RouteEditor({ region, editing, onOpen }: RouteEditorProps): ReactNode {
  const { api } = useSession();
  const { stops, line } = editing.edits;
  const [imported, setImported] = useState('');
  const positions = stops.map(({ lat, lon }) => ({ lat, lon }));
  const worked = useQuery({
    queryKey: ['walkabout route', positions],
    queryFn: () => api(draftsApi.route, { body: { stops: positions } }),
    placeholderData: keepPreviousData,
    enabled: !line,
  });
  const way = line ? routeAlong(line) : worked.data;
  const offLine = useMemo(() => stopsOffLine(stops, toPositions(line ?? [])), [stops, line]);
  const minutes = walkMinutes(
    way?.distanceM ?? 0,
    stops.map(({ audio }) => audio?.durationSec ?? 0),
  );

  // Stops that are there already may hold recordings, so a file never replaces them.
  const importFile = useAction(async (file: File) => {
    const read = await api(draftsApi.readTrack, { params: { id: region.id }, file });
    if (stops.length > 0 && !read.line)
      throw invalid(
        'file',
        msg('The file has no track, and this walkabout has its stops already. Import it into a new one.'),
      );
    editing.change({ line: read.line, ...(stops.length === 0 && { stops: read.stops.map(newStop) }) });
    const done =
      read.tracksLeftOut > 0
        ? t(
            '{count, plural, one {Imported the longest of # separate track.} other {Imported the longest of # separate tracks.}}',
            { count: read.tracksLeftOut + 1 },
          )
        : t('Imported the file.');
    setImported(joinSentences([done, stops.length > 0 && t('Your stops are unchanged.')]));
  });

  const useStreets = (
    <Button look="quiet" small onClick={() => editing.change({ line: null })}>
      {t('Use the streets')}
    </Button>
  );
  return (
    <Section
      title={t('Route')}
      action={
        way &&
        stops.length > 1 && (
          <p className="soft" role="status">
            {formatDistance(way.distanceM)} · {formatMinutes(minutes)}
          </p>
        )
      }
    >
      <RouteMap
        regionId={region.id}
        centre={centreOf(region)}
        coordinates={way?.route.coordinates}
        stops={stops}
        onStopTap={(index) => onOpen(stops[index]?.key)}
      />
      <StraightLines to={way?.straightTo ?? []} />
      {line && (
        <Notice action={useStreets}>
          {imported} {t('This line stays as it is when stops change.')}
        </Notice>
      )}
      {offLine.length > 0 && (
        <Notice tone="caution" icon={alertCircleOutline}>
          {joinSentences([
            ...offLine.slice(0, OFF_LINE_SHOWN),
            offLine.length > OFF_LINE_SHOWN && t('Other stops are far from it too.'),
            t('Move or remove such stops, or use the streets.'),
          ])}
        </Notice>
      )}
      <Failure error={importFile.error ?? (!line && worked.error)} />
      <FileButton look="quiet" small icon={documentOutline} busy={importFile.isBusy} onPick={importFile.run}>
        {t('Import GPX or KML')}
      </FileButton>
    </Section>
  );
}
