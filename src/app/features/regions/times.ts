import { useMemo } from 'react';
import { formatClock, formatDate } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { DAY_MS } from '../../../contract/values/time.ts';
import { useServices } from '../../runtime/context.ts';
import { useRegion } from './queries.ts';

/** Formats instants in a region's zone. */
export interface Times {
  /** "14:05" or "2:05 PM" */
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
    const isForeign = formatClock(now(), timeZone) !== formatClock(now());
    const zoneNote = isForeign ? t('{city} time [its time zone]', { city: name ?? '' }) : '';
    const clock = (at: string): string => formatClock(new Date(at), timeZone);
    const dateOf = (at: number | string): string => formatDate(new Date(at), { dateStyle: 'medium', timeZone });
    const isToday = (at: string): boolean => dateOf(at) === dateOf(now());
    function day(at: string): string {
      if (isToday(at)) return t('Today');
      return dateOf(at) === dateOf(now() - DAY_MS) ? t('Yesterday') : dateOf(at);
    }
    function moment(at: string): string {
      const time = isToday(at) ? clock(at) : t('{day}, {time}', { day: day(at), time: clock(at) });
      return isForeign ? t('{time} {city} time [by the clock of that city]', { time, city: name ?? '' }) : time;
    }
    return { clock, day, moment, zoneNote };
  }, [timeZone, name, now]);
}
