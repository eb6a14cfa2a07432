import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { type EmergencyNumbers, emergencyNumbersIn } from '../../../contract/emergency.ts';
import type { Position } from '../../../contract/geo.ts';
import { useOptionalSession, useServices, useStore } from '../../runtime/context.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { createStore, type Store } from '../../runtime/store.ts';
import { useServiceAreas } from './areas.ts';
import { countryAt, countryOfTimeZone, followDevice, isCurrent, whereabouts } from './country.ts';
import { deviceTimeZone } from './launch.ts';

const NOBODY: Store<undefined> = createStore(undefined);

/** Somewhere other than where this device is. A region alone stands for its country. */
export interface Elsewhere {
  countryCode?: string;
  position?: Position;
  regionId?: string;
}

export interface LocalNumbers {
  countryCode: string | undefined;
  from: 'given' | 'position' | 'choice' | 'region' | 'time zone';
  numbers: EmergencyNumbers | undefined;
}

function useBrowsedRegionId(): string | undefined {
  const user = useOptionalSession()?.user ?? NOBODY;
  return useSyncExternalStore(user.subscribe, () => user.get()?.regionId ?? undefined);
}

function useCountryAt({ lat, lon }: Partial<Position> = {}): string | undefined {
  const [countryCode, setCountryCode] = useState<string>();
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) countryAt({ lat, lon }).then(setCountryCode, () => undefined);
  }, [lat, lon]);
  return lat === undefined ? undefined : countryCode;
}

/** Answers at once, from what is on the device. */
export function useKnownNumbers(elsewhere?: Elsewhere): LocalNumbers {
  const browsedId = useBrowsedRegionId();
  const regionId = elsewhere?.regionId ?? browsedId;
  const areas = useServiceAreas(regionId);
  const known = useStore(whereabouts);

  const regionCountry = areas?.find(({ id }) => id === regionId)?.countryCode;
  const foundThere = useCountryAt(elsewhere?.position);
  const given = elsewhere && (elsewhere.countryCode ?? foundThere ?? regionCountry ?? '');
  return useMemo(() => {
    function locate(): Omit<LocalNumbers, 'numbers'> {
      if (given !== undefined) return { countryCode: given || undefined, from: 'given' };
      if (isCurrent(known)) return known;
      if (regionCountry) return { countryCode: regionCountry, from: 'region' };
      return { countryCode: countryOfTimeZone(deviceTimeZone()), from: 'time zone' };
    }
    const { countryCode, from } = locate();
    return { countryCode, from, numbers: countryCode ? emergencyNumbersIn(countryCode, areas, regionId) : undefined };
  }, [given, known, regionCountry, areas, regionId]);
}

/** Also looks again where the device is, whenever the screen comes into view. */
export function useEmergencyNumbers(elsewhere?: Elsewhere): LocalNumbers {
  const { location } = useServices().device;
  const isFollowing = useIsShown() && !elsewhere;
  useEffect(() => {
    if (isFollowing) followDevice(location);
  }, [location, isFollowing]);
  return useKnownNumbers(elsewhere);
}
