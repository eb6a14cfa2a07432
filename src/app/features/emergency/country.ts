import { memoize } from 'es-toolkit';
import * as z from 'zod';
import { COUNTRIES_WITH_NUMBERS } from '../../../contract/emergency.ts';
import type { Position } from '../../../contract/geo.ts';
import { HOUR_MS } from '../../../contract/time.ts';
import type { Locator } from '../../ports/device/port.ts';
import { readJson } from '../../runtime/local.ts';
import { createStore } from '../../runtime/store.ts';
import { deviceTimeZone } from './launch.ts';

const KEY = 'country';
const TRUSTED_MS = 12 * HOUR_MS;

const Whereabouts = z.object({
  countryCode: z.string(),
  from: z.enum(['position', 'choice']),
  at: z.number(),
  timeZone: z.string(),
});
type Whereabouts = z.infer<typeof Whereabouts>;

export const whereabouts = createStore(readJson(localStorage.getItem(KEY), Whereabouts));

/** Yesterday's country, or one from before a flight, is worse than none. */
export function isCurrent(known: Whereabouts | undefined): known is Whereabouts {
  return known !== undefined && Date.now() - known.at < TRUSTED_MS && known.timeZone === deviceTimeZone();
}

export function setCountry(countryCode: string, from: Whereabouts['from']): void {
  const known = { countryCode, from, at: Date.now(), timeZone: deviceTimeZone() };
  whereabouts.set(known);
  localStorage.setItem(KEY, JSON.stringify(known));
}

/** The borders are large, so they load only once there is a position to look up. */
export async function countryAt({ lat, lon }: Position): Promise<string | undefined> {
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  // Hong Kong has numbers of its own. The Canary Islands have a code of their own, and Spain's numbers.
  const territory = iso1A2Code([lon, lat], { level: 'territory' }) ?? '';
  return COUNTRIES_WITH_NUMBERS.includes(territory) ? territory : (iso1A2Code([lon, lat]) ?? undefined);
}

/** A country chosen by hand stays. */
export async function followPosition(position: Position): Promise<void> {
  const countryCode = await countryAt(position);
  const known = whereabouts.get();
  if (countryCode && !(isCurrent(known) && known.from === 'choice')) setCountry(countryCode, 'position');
}

/** Does nothing where it would have to ask for the permission. */
export function followDevice(location: Locator): void {
  location
    .isAllowed()
    .then(async (isAllowed) => isAllowed && followPosition(await location.getFix()))
    .catch(() => undefined);
}

/** A phone sets its zone from the network that it is on. Not every browser lists a country's zones. */
export const countryOfTimeZone = memoize((timeZone: string): string | undefined =>
  COUNTRIES_WITH_NUMBERS.find((country) => {
    const locale: Intl.Locale & { getTimeZones?(): string[] | undefined } = new Intl.Locale(`und-${country}`);
    return locale.getTimeZones?.()?.includes(timeZone);
  }),
);
