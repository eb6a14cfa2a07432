import { memoize } from 'es-toolkit';
import { currentVoice } from './words.ts';

/** Making a formatter takes far longer than using one. */
function remembering<Options, Formatter>(
  Make: new (locale: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const make = memoize((key: string) => new Make(...(JSON.parse(key) as [string, Options])));
  return (options) => make(JSON.stringify([currentVoice().locale, options]));
}

const numbers = /* @__PURE__ */ remembering<Intl.NumberFormatOptions, Intl.NumberFormat>(Intl.NumberFormat);
const dates = /* @__PURE__ */ remembering<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>(Intl.DateTimeFormat);
const lists = /* @__PURE__ */ remembering<Intl.ListFormatOptions, Intl.ListFormat>(Intl.ListFormat);
const names = /* @__PURE__ */ remembering<Intl.DisplayNamesOptions, Intl.DisplayNames>(Intl.DisplayNames);

export const formatNumber = (value: number, options: Intl.NumberFormatOptions = {}): string =>
  numbers(options).format(value);

export const formatDate = (at: number | Date, options: Intl.DateTimeFormatOptions): string => dates(options).format(at);

export const formatList = (
  items: string[],
  type: Intl.ListFormatType = 'conjunction',
  style?: Intl.ListFormatStyle,
): string => lists({ type, style }).format(items);

/** The name of a country or a language, by its code. */
export const displayName = (type: 'region' | 'language', code: string): string => names({ type }).of(code) ?? code;

/** Such as "350 m". `unit` is one that `Intl.NumberFormat` knows. */
export const formatUnit = (value: number, unit: string, maximumFractionDigits = 0): string =>
  formatNumber(value, { style: 'unit', unit, maximumFractionDigits });

/** "14:05" or "2:05 PM", in the device's zone unless another is given. */
export const formatClock = (at: number | Date, timeZone?: string): string =>
  formatDate(at, { timeStyle: 'short', timeZone });

export const usesMiles = (): boolean => /-(US|GB|LR|MM)\b/.test(currentVoice().locale);
