import { arrowUp, footstepsOutline, locateOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { directionTo, isAt } from '../../../contract/arrival.ts';
import { distanceM, formatDistance } from '../../../contract/geo.ts';
import type { Stop } from '../../../contract/walkabouts.ts';
import { useServices } from '../../runtime/context.ts';
import { type LivePosition, useLivePosition } from '../../runtime/position.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';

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

function describe({ fix, error, ask }: OwnPosition, stop: Stop): string {
  if (ask) return 'How far, and which way?';
  if (error) return `No position. ${error.reason === 'denied' ? error.message : 'Still looking.'}`;
  if (!fix) return 'Finding your position…';
  return isAt(fix, stop) ? 'You are here' : `${formatDistance(distanceM(fix, stop))} ${directionTo(fix, stop).name}`;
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
  const degrees = fix && !isAt(fix, stop) ? directionTo(fix, stop).degrees : undefined;
  return (
    <div className="walk-guidance">
      <span className="walk-arrow" style={{ rotate: `${degrees ?? 0}deg` }}>
        <Icon icon={degrees === undefined ? footstepsOutline : arrowUp} />
      </span>
      <p>
        <strong dir="auto">
          {stop.order === 1 ? 'Start' : isLast ? 'Last stop' : 'Next'}: {stop.title}
        </strong>
        <span className="soft">{describe(position, stop)}</span>
      </p>
      <Button
        look="quiet"
        small
        icon={ask && locateOutline}
        onClick={ask ?? (() => device.openDirections(stop, stop.title))}
      >
        {ask ? 'Locate me' : 'Directions'}
      </Button>
    </div>
  );
}
