import { memoize } from 'es-toolkit';
import { COUNTRIES_WITH_NUMBERS } from '../../../contract/emergency.ts';
import type { Position } from '../../../contract/geo.ts';
import type { Fix, Locator } from '../../ports/device/port.ts';
import { readJson } from '../../runtime/local.ts';
import { createStore } from '../../runtime/store.ts';
import { afterChoice, afterFix, Evidence, type Moment } from './evidence.ts';
import { deviceTimeZone } from './launch.ts';

const KEY = 'country';

export const whereabouts = createStore(readJson(localStorage.getItem(KEY), Evidence));

export const thisMoment = (): Moment => ({ at: Date.now(), timeZone: deviceTimeZone() });

function remember(known: Evidence | undefined): void {
  whereabouts.set(known);
  localStorage.setItem(KEY, JSON.stringify(known ?? null));
}

export function chooseCountry(countryCode: string): void {
  remember(afterChoice(whereabouts.get(), countryCode, thisMoment()));
}

/** The borders are large, so they load only once there is a position to look up. */
const loadBorders = (): Promise<typeof import('./borders.ts')> => import('./borders.ts');

export async function countryAt(position: Position): Promise<string | null> {
  return (await loadBorders()).countryAt(position);
}

export async function followPosition(fix: Fix): Promise<void> {
  const sighting = (await loadBorders()).sightingOf(fix);
  remember(afterFix(whereabouts.get(), sighting, thisMoment()));
}

/** For someone who asks for it, so it also undoes a choice. False, with nothing changed, in no known country. */
export async function trustPosition(fix: Fix): Promise<boolean> {
  const countryCode = await countryAt(fix);
  if (countryCode) remember({ countryCode, from: 'position', ...thisMoment() });
  return countryCode !== null;
}

/** Does nothing where it would have to ask for the permission. */
export function followDevice(location: Locator): void {
  location
    .isAllowed()
    .then(async (isAllowed) => isAllowed && followPosition(await location.getFix()))
    .catch(() => undefined);
}

/** Older browsers have the property, newer ones the method. */
type ZonedLocale = Intl.Locale & { timeZones?: string[]; getTimeZones?(): string[] | undefined };

const timeZonesOf = memoize((countryCode: string): string[] => {
  const locale: ZonedLocale = new Intl.Locale(`und-${countryCode}`);
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
});

/** A phone sets its zone from the network that it is on. Trying the `likely` country first saves listing them all. */
export function countryOfTimeZone(timeZone: string, likely: string | undefined): string | undefined {
  return [...(likely ? [likely] : []), ...COUNTRIES_WITH_NUMBERS].find((each) => timeZonesOf(each).includes(timeZone));
}
