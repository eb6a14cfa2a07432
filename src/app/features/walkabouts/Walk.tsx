import { checkmark, flagOutline, volumeHigh } from 'ionicons/icons';
import { type ReactNode, useRef } from 'react';
import { formatClock } from '../../../contract/audio.ts';
import { formatDistance } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { formatMinutes } from '../../../contract/values/duration.ts';
import type { Stop, Walkabout } from '../../../contract/walkabouts.ts';
import { useServices } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Pressable } from '../../ui/controls/Pressable.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Switch } from '../../ui/forms/Form.tsx';
import { Card, List, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Guidance, RoughPosition, useOwnPosition } from './Guidance.tsx';
import { isAt } from './player/arrival.ts';
import { Controls } from './player/Controls.tsx';
import { RouteMap, StraightLines } from './RouteMap.tsx';
import { StopCard } from './StopCard.tsx';
import { useWalking, type Walking } from './walking.ts';

function Transport({ walk, walking, stop }: { walk: Walkabout; walking: Walking; stop: Stop }): ReactNode {
  const { listening, place, chapter, goTo, opening } = walking;
  const onPrevious = stop.order > 1 ? (): void => goTo(stop.order - 1) : undefined;
  const onNext = stop.order < walk.stopCount ? (): void => goTo(stop.order + 1) : undefined;
  return (
    <>
      <Failure error={opening.error} />
      <div className="walk-progress">
        <p>
          <strong dir="auto">{stop.title}</strong>
          <span className="soft">{t('Stop {number} of {total}', { number: stop.order, total: walk.stopCount })}</span>
        </p>
        <div aria-hidden="true" dir="ltr">
          {walk.stops.map(({ order }) => (
            <span key={order} data-state={order === stop.order ? 'now' : order < stop.order ? 'done' : 'ahead'} />
          ))}
        </div>
      </div>
      {chapter ? (
        <Controls
          listening={listening}
          atSec={place?.atSec ?? 0}
          span={chapter}
          isBusy={opening.isBusy && !walk.trackUrl}
          onPlay={walking.resume}
          skips={{ onPrevious, onNext }}
        />
      ) : (
        <div className="walk-steps">
          <Button look="outline" disabled={!onPrevious} onClick={onPrevious}>
            {t('Previous stop')}
          </Button>
          <Button disabled={!onNext} onClick={onNext}>
            {t('Next stop')}
          </Button>
        </div>
      )}
    </>
  );
}

function StopRow({ stop, walking, onClick }: { stop: Stop; walking: Walking; onClick(): void }): ReactNode {
  const isCurrent = stop === walking.stop;
  const isPlaying = isCurrent && walking.listening?.isPlaying;
  const isHeard = walking.place?.started.includes(stop.order);
  return (
    <li className="row">
      <Pressable className="row-body" aria-current={isCurrent} onClick={onClick}>
        <span className="walk-number">{stop.order}</span>
        <span className="row-text row-title" dir="auto">
          {stop.title}
        </span>
        {isHeard && <Icon icon={isPlaying ? volumeHigh : checkmark} />}
        {isHeard && <span className="unseen">{isPlaying ? t('Playing') : t('Played')}</span>}
        {stop.audioUrl && <span className="soft">{formatClock(stop.durationSec)}</span>}
      </Pressable>
    </li>
  );
}

interface WalkProps {
  walk: Walkabout;
  /** The address of this screen, and of the one before it. */
  path: string;
  back: string;
  /** Under the map: the download, or a word that this is a preview. */
  children: ReactNode;
}

export function Walk({ walk, path, back, children }: WalkProps): ReactNode {
  const walking = useWalking(walk, path);
  const { listening, stop } = walking;
  const position = useOwnPosition(listening?.startsOnArrival === true);
  const { stayInBackground } = useServices().device.location;
  const card = useRef<HTMLDivElement>(null);
  if (!stop) return null;

  const isReached = walking.place?.started.includes(stop.order) || (position.fix && isAt(position.fix, stop));
  const heading = (isReached && !listening?.isFinished && walk.stops[stop.order]) || stop;
  const facts = [
    formatDistance(walk.distanceM),
    formatMinutes(walk.durationMin),
    t('{count, plural, one {# stop} other {# stops}}', { count: walk.stopCount }),
  ];
  function choose(order: number): void {
    walking.goTo(order);
    card.current?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <Screen
      title={walk.title}
      subtitle={facts.join(' · ')}
      back={back}
      footer={<Transport walk={walk} walking={walking} stop={stop} />}
    >
      <div className="stack">
        <RouteMap
          regionId={walk.regionId}
          centre={walk.start}
          coordinates={walk.route.coordinates}
          stops={walk.stops}
          currentStop={stop.order - 1}
          ownPosition={position.fix}
          onStopTap={(index) => walking.goTo(index + 1)}
        />
        {listening?.isFinished ? (
          <Notice tone="good" icon={flagOutline}>
            {t('That was the last stop. Press play to begin again.')}
          </Notice>
        ) : (
          <Guidance position={position} stop={heading} isLast={heading.order === walk.stopCount} />
        )}
        <StraightLines to={walk.straightTo} />
        {walk.isPrivate && <Slot name="private-walks.ClosedStops" walk={walk} fromOrder={stop.order} />}
        {children}
        {walk.stops.some(({ audioUrl }) => audioUrl) && (
          <Card>
            <Switch
              label={t('Start each stop when I arrive')}
              detail={
                listening?.startsOnArrival
                  ? stayInBackground
                    ? t('It waits after each stop, also with the screen locked.')
                    : t('It waits after each stop. Keep the app open.')
                  : t('Off: it plays straight through, also with the screen locked.')
              }
              checked={listening?.startsOnArrival === true}
              onChange={walking.setStartsOnArrival}
            />
            {listening?.startsOnArrival && <RoughPosition fix={position.fix} />}
          </Card>
        )}
      </div>
      <div ref={card}>
        <StopCard walk={walk} stop={stop} />
      </div>
      <Section title={t('Stops [of a walk]')}>
        <List>
          {walk.stops.map((each) => (
            <StopRow key={each.order} stop={each} walking={walking} onClick={() => choose(each.order)} />
          ))}
        </List>
      </Section>
      {walk.description && (
        <Section title={t('About this walk')}>
          <p className="walk-transcript" dir="auto">
            {walk.description}
          </p>
        </Section>
      )}
    </Screen>
  );
}
