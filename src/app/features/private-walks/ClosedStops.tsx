import { timeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { toTimestamp } from '../../../contract/endpoint.ts';
import { openStateAt } from '../../../contract/explore/hours.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { closedStops, MINUTES_AT_A_STOP } from '../../../contract/private-walks.ts';
import type { Walkabout } from '../../../contract/walkabouts.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { useNow } from '../../runtime/now.ts';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { useRegion, useTimes } from '../regions/index.ts';

/** Worked out on the device as time passes, since a walk may be taken days after it was made. */
export default function ClosedStops({ walk, fromOrder }: { walk: Walkabout; fromOrder: number }): ReactNode {
  const region = useRegion(walk.regionId);
  const { clock, zoneNote } = useTimes(walk.regionId);
  const now = useNow(30_000);
  const closed = region
    ? closedStops(walk, { order: fromOrder, at: now }, (hours, at) => openStateAt(hours, region, at, now))
    : [];
  if (closed.length === 0) return null;
  return (
    <Notice tone="caution" icon={timeOutline} role="note">
      {closed.map(({ stop, at, state }) => (
        <p key={stop.order}>
          {withPart(
            t('{place} will be closed when you get there, at about {time}.', {
              place: PART,
              time: [clock(toTimestamp(at)), zoneNote].filter(Boolean).join(' '),
            }),
            <strong dir="auto">{stop.title}</strong>,
          )}
          {sentenceGap()}
          {state.next && t('{statement}. [ends a statement with a full stop]', { statement: state.next })}
        </p>
      ))}
      <p>
        {t(
          '{minutes, plural, one {This is if you go now and stay # minute at each stop.} other {This is if you go now and stay # minutes at each stop.}}',
          { minutes: MINUTES_AT_A_STOP },
        )}
      </p>
    </Notice>
  );
}
