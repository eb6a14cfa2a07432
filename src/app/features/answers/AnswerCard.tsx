import { bookOutline, footstepsOutline, navigateOutline, sparklesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Answer, PlaceItem, ReadingItem } from '../../../contract/answers.ts';
import { type FacilityNote, facilitiesOf, mainFacilitiesOf } from '../../../contract/explore/facilities.ts';
import { readersNameOf } from '../../../contract/explore/names.ts';
import { foodLabel, typeLabel } from '../../../contract/explore/types.ts';
import { guidePath, listingPath } from '../../../contract/explore.ts';
import { formatDistance } from '../../../contract/geo.ts';
import { formatDate } from '../../../contract/language/formats.ts';
import { joinSentences } from '../../../contract/language/sentences.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { formatMinutes } from '../../../contract/values/duration.ts';
import { walkaboutPath } from '../../../contract/walkabouts.ts';
import { useServices } from '../../runtime/context.ts';
import type { Fetched } from '../../runtime/queries.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Loading } from '../../ui/feedback/States.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { DataCredit, FacilityLines, iconOf, useCatalogue } from '../explore/index.ts';
import { useRegion, useTimes } from '../regions/index.ts';
import { TipRow } from '../tips/index.ts';
import './answers.css';

function withWheelchair(place: PlaceItem): FacilityNote[] {
  const known = facilitiesOf(place).find(({ name }) => name === 'wheelchair');
  return [
    ...mainFacilitiesOf(place),
    known ?? { name: 'wheelchair', label: t('Wheelchair access not known'), isGood: false },
  ];
}

function PlaceRow({ place, needsWheelchair }: { place: PlaceItem; needsWheelchair: boolean }): ReactNode {
  const { device } = useServices();
  const { id, name, distanceM, openThen, hoursNote } = place;
  const about = [
    formatDistance(distanceM ?? 0),
    readersNameOf(place),
    typeLabel(place),
    ...[...place.diet, ...place.cuisine].map(foodLabel),
  ];
  return (
    <Row
      icon={iconOf(place)}
      title={name}
      detail={
        <>
          <span className="answer-about">
            {[...new Set(about)].filter((each) => each && each !== name).join(' · ')}
          </span>
          <FacilityLines notes={(needsWheelchair ? withWheelchair : mainFacilitiesOf)(place)} />
          <span data-open={openThen}>{hoursNote}</span>
        </>
      }
      to={listingPath(id)}
      action={
        <IconButton
          look="outline"
          icon={navigateOutline}
          label={t('Directions to {name}', { name })}
          onClick={() => device.openDirections(place, name)}
        />
      }
    />
  );
}

function ReadingRow({ item, regionId }: { item: ReadingItem; regionId: string }): ReactNode {
  const { id, name, description } = item;
  if (item.kind === 'tip') return <TipRow tip={{ ...item, regionId, title: name, body: description }} />;
  if (item.kind === 'guide')
    return (
      <Row
        icon={bookOutline}
        title={name}
        detail={<bdi>{description || t('Guide [an article]')}</bdi>}
        to={guidePath(id)}
      />
    );
  const detail = `${t('Walkabout')} · ${formatMinutes(item.durationMin)}`;
  return <Row icon={footstepsOutline} tone="caution" title={name} detail={detail} to={walkaboutPath(id)} />;
}

function nothingIn({ offerHelp }: Answer, city: string | undefined): string {
  if (offerHelp)
    return currentVoice().language === 'en'
      ? t('This needs a person to answer it.')
      : t('This needs a person to answer it. Automatic answers understand only English.');
  return city
    ? t('There is nothing on that in the listings for {city}.', { city })
    : t('There is nothing on that in the listings for this region.');
}

function distancesFrom(place: Answer['measuredFrom']): string {
  if (place === 'you') return t('Distances are from you.');
  return place === 'the centre' ? t('Distances are from the centre.') : t('Distances are from {place}.', { place });
}

function Found({ answer, regionId, limit }: { answer: Answer; regionId: string; limit?: number }): ReactNode {
  const { name, timezone: timeZone } = useRegion(regionId) ?? {};
  const { clock, zoneNote } = useTimes(regionId);
  const osmDate = useCatalogue(regionId).data?.osmDate ?? null;
  const { measuredFrom, askedFor, notes } = answer;
  const items = answer.items.slice(0, limit);
  const places = items.filter((item) => item.kind === 'listing');
  if (items.length === 0) return <p role="status">{nothingIn(answer, name)}</p>;
  const then = askedFor && {
    weekday: formatDate(new Date(askedFor), { weekday: 'long', timeZone }),
    time: `${clock(askedFor)} ${zoneNote}`.trim(),
  };
  const facts = [then && t('Hours are for {weekday} {time}.', then), distancesFrom(measuredFrom)];
  return (
    <>
      {notes.length > 0 && <p className="answer-caveat">{joinSentences(notes)}</p>}
      <p className="soft" role="status">
        {places.length > 0 ? joinSentences(facts) : t('From {city}’s guides, walks and tips.', { city: name ?? '' })}
      </p>
      <List>
        {items.map((item, rank) =>
          item.kind === 'listing' ? (
            // biome-ignore lint/suspicious/noArrayIndexKey: rows hold no state, and the next answer draws faster in the same ones
            <PlaceRow key={rank} place={item} needsWheelchair={answer.needsWheelchair} />
          ) : (
            <ReadingRow key={item.id} item={item} regionId={regionId} />
          ),
        )}
      </List>
      {places.some(({ sourceId }) => sourceId) && <DataCredit osmDate={osmDate} />}
    </>
  );
}

interface AnswerCardProps {
  answer: Fetched<Answer>;
  regionId: string;
  limit?: number;
  /** Beside the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function AnswerCard({ answer: { data, error, retry }, action, children, ...found }: AnswerCardProps): ReactNode {
  const again = (
    <Button look="quiet" small onClick={retry}>
      {t('Try again')}
    </Button>
  );
  return (
    <section className="answer" aria-label={t('Automatic answer')}>
      <header>
        <h2>
          <Icon icon={sparklesOutline} />
          {t('Automatic answer')}
        </h2>
        {action}
      </header>
      {data ? <Found answer={data} {...found} /> : error ? <Failure error={error} action={again} /> : <Loading />}
      {children}
    </section>
  );
}
