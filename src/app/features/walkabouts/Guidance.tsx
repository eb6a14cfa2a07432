import { arrowUp, footstepsOutline, locateOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { distanceM, formatDistance } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import { formatMinutes } from '../../../contract/values/duration.ts';
import { MINUTE_MS } from '../../../contract/values/time.ts';
import type { Stop } from '../../../contract/walkabouts.ts';
import type { Fix } from '../../ports/device/port.ts';
import { useServices } from '../../runtime/context.ts';
import { useNow } from '../../runtime/now.ts';
import { type LivePosition, useLivePosition } from '../../runtime/position.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { OpenSettings } from '../../ui/controls/OpenSettings.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { degreesTo, isAt, isRough, wayTo } from './player/arrival.ts';

/** A walker covers about 40 m in this time. */
const FRESH_MS = 30_000;
const APPROXIMATE_M = 1000;

interface OwnPosition extends Partial<Pick<LivePosition, 'fix' | 'error'>> {
  /** Given until the person has let the app look. */
  ask?(): void;
}

/** Opening a walk never asks for permission by itself. */
export function useOwnPosition(isNeeded: boolean): OwnPosition {
  const [isAsked, setIsAsked] = useState(false);
  const position = useLivePosition(isNeeded || isAsked);
  return position.isFollowed ? position : { ask: () => setIsAsked(true) };
}

const ageOf = ({ takenAt }: Fix): number => Date.now() - takenAt;

function headingFor({ order, title }: Stop, isLast: boolean): string {
  if (order === 1) return t('Start: {stop}', { stop: title });
  return isLast ? t('Last stop: {stop}', { stop: title }) : t('Next: {stop}', { stop: title });
}

function describe({ fix, error, ask }: OwnPosition, stop: Stop): string {
  if (ask) return t('How far, and which way?');
  if (error)
    return error.reason === 'denied'
      ? t('No position. {reason}', { reason: error.message })
      : t('No position. Still looking.');
  if (!fix) return t('Finding your position…');
  const awayM = distanceM(fix, stop);
  if (isRough(fix) && fix.accuracyM > awayM / 2)
    return t('Your position is only known to about {distance}.', { distance: formatDistance(fix.accuracyM) });
  const way = wayTo(fix, stop);
  if (ageOf(fix) <= FRESH_MS) return isAt(fix, stop) ? t('You are here') : way;
  const age = formatMinutes(Math.round(ageOf(fix) / MINUTE_MS));
  return isAt(fix, stop)
    ? t('You were here {duration} ago.', { duration: age })
    : t('It was {distanceAndDirection}, {duration} ago.', { distanceAndDirection: way, duration: age });
}

/** No street is so narrow as to blur a fix this much, so the phone is holding the precise one back. */
export function RoughPosition({ fix }: { fix: Fix | undefined }): ReactNode {
  if (!fix || fix.accuracyM < APPROXIMATE_M) return null;
  return (
    <Notice tone="caution" icon={locateOutline} action={<OpenSettings />}>
      {t(
        'Stops cannot start by themselves with an approximate position. Allow precise location, or press Play at each stop.',
      )}
    </Notice>
  );
}

/** The way to the stop that the walker is heading for. The arrow has north up, like the map. */
export function Guidance({
  position,
  stop,
  isLast,
}: {
  position: OwnPosition;
  stop: Stop;
  isLast: boolean;
}): ReactNode {
  const { device } = useServices();
  const { fix, ask } = position;
  useNow(FRESH_MS / 6);
  const degrees = fix && ageOf(fix) <= FRESH_MS && !isRough(fix) && !isAt(fix, stop) ? degreesTo(fix, stop) : undefined;
  return (
    <div className="walk-guidance">
      <span className="walk-arrow" style={{ rotate: `${degrees ?? 0}deg` }}>
        <Icon icon={degrees === undefined ? footstepsOutline : arrowUp} />
      </span>
      <p>
        <strong>{headingFor(stop, isLast)}</strong>
        <span className="soft">{describe(position, stop)}</span>
      </p>
      <Button
        look="quiet"
        small
        icon={ask && locateOutline}
        onClick={ask ?? (() => device.openDirections(stop, stop.title))}
      >
        {ask ? t('Locate me') : t('Directions')}
      </Button>
    </div>
  );
}
