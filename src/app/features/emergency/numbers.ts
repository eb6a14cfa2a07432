import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { type EmergencyNumbers, emergencyNumbersIn } from '../../../contract/emergency.ts';
import type { Position } from '../../../contract/geo.ts';
import { useOptionalSession, useServices, useStore } from '../../runtime/context.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { createStore, type Store } from '../../runtime/store.ts';
import { useServiceAreas } from './areas.ts';
import { countryAt, countryOfTimeZone, followDevice, thisMoment, whereabouts } from './country.ts';
import { type Candidate, countriesToShow, ifCurrent } from './evidence.ts';

const NOBODY: Store<undefined> = createStore(undefined);

/** Somewhere other than where this device is. A region alone stands for its country. */
export interface Elsewhere {
  countryCode?: string;
  position?: Position;
  regionId?: string;
}

export interface CountryNumbers extends Candidate {
  numbers: EmergencyNumbers | undefined;
}

export interface LocalNumbers {
  /** None, one, or two where what is known points to two. */
  countries: CountryNumbers[];
  /** The last fix was at sea, or in a territory that the table does not name. */
  isOffTheMap: boolean;
}

function useBrowsedRegionId(): string | undefined {
  const user = useOptionalSession()?.user ?? NOBODY;
  return useSyncExternalStore(user.subscribe, () => user.get()?.regionId ?? undefined);
}

function useCountryAt({ lat, lon }: Partial<Position> = {}): string | undefined {
  const [found, setFound] = useState<Position & { countryCode: string | null }>();
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    countryAt({ lat, lon }).then(
      (countryCode) => setFound({ lat, lon, countryCode }),
      () => undefined,
    );
  }, [lat, lon]);
  return (found?.lat === lat && found?.lon === lon && found?.countryCode) || undefined;
}

/** Answers at once, from what is on the device. */
export function useKnownNumbers(elsewhere?: Elsewhere): LocalNumbers {
  const browsedId = useBrowsedRegionId();
  const regionId = elsewhere?.regionId ?? browsedId;
  const areas = useServiceAreas(regionId);
  const now = thisMoment();
  const known = ifCurrent(useStore(whereabouts), now);

  const regionCountry = areas?.find(({ id }) => id === regionId)?.countryCode;
  const foundThere = useCountryAt(elsewhere?.position);
  const given = elsewhere && (elsewhere.countryCode ?? foundThere ?? regionCountry ?? '');
  return useMemo(() => {
    function locate(): Candidate[] {
      if (given !== undefined) return given ? [{ countryCode: given, from: 'given' }] : [];
      const zoneCountry = known?.countryCode ? undefined : countryOfTimeZone(now.timeZone, regionCountry);
      return countriesToShow(known, regionCountry, zoneCountry);
    }
    return {
      countries: locate().map((each) => ({ ...each, numbers: emergencyNumbersIn(each.countryCode, areas, regionId) })),
      isOffTheMap: given === undefined && known?.countryCode === null,
    };
  }, [given, known, now.timeZone, regionCountry, areas, regionId]);
}

/** Also looks again where the device is, whenever the screen or the app comes into view. */
export function useEmergencyNumbers(elsewhere?: Elsewhere): LocalNumbers {
  const { location } = useServices().device;
  const isFollowing = useIsShown() && !elsewhere;
  useEffect(() => {
    if (isFollowing) followDevice(location);
  }, [location, isFollowing]);
  return useKnownNumbers(elsewhere);
}
