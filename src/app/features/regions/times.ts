import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { DAY_MS } from '../../../contract/values/time.ts';
import { useServices } from '../../runtime/context.ts';
import { useRegion } from './queries.ts';

/** A formatter is slow to make, and every row of a list asks for one. */
const formatsIn = memoize((timeZone: string | undefined) => ({
  clocks: new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }),
  days: new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium' }),
}));

/** Formats instants in a region's zone. */
export interface Times {
  /** "14:05" */
  clock(at: string): string;
  /** "Today", "Yesterday" or "5 Jan 2027" */
  day(at: string): string;
  /** "14:05" for today, else with the day, and with `zoneNote` when there is one. */
  moment(at: string): string;
  /** "Porto time" when the device's clock reads otherwise, else empty. */
  zoneNote: string;
}

export function useTimes(regionId?: string): Times {
  const { now } = useServices().connection;
  const { timezone: timeZone, name } = useRegion(regionId) ?? {};
  return useMemo(() => {
    const { clocks, days } = formatsIn(timeZone);
    const isForeign = clocks.format(now()) !== new Date(now()).toTimeString().slice(0, 5);
    const zoneNote = isForeign ? `${name} time` : '';
    const clock = (at: string): string => clocks.format(new Date(at));
    function day(at: string): string {
      const date = days.format(new Date(at));
      if (date === days.format(now())) return 'Today';
      return date === days.format(now() - DAY_MS) ? 'Yesterday' : date;
    }
    const moment = (at: string): string =>
      `${day(at) === 'Today' ? '' : `${day(at)}, `}${clock(at)} ${zoneNote}`.trim();
    return { clock, day, moment, zoneNote };
  }, [timeZone, name, now]);
}
