import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/min';
import { find } from 'linkifyjs';

export interface Link {
  start: number;
  end: number;
  href: string;
}

const SAFE_ADDRESS = /^(https?:\/\/|mailto:)/i;
/** Fewer, with no country code, are more likely a price, a postcode or a flight. */
const LEAST_NATIONAL_DIGITS = 8;
/** Dates, spans of time and coordinates, which some countries' numbers resemble. */
const OTHER_FIGURES =
  /^(\d{1,4}([-./])\d\d?\2\d{2,4}(?![-./]?\d)|\d\d?\.\d\d ?[-–] ?\d\d?\.\d\d$|\d{4} ?[-–] ?\d{4}$|\d{1,3}\.\d{4,}\b)/;
/** A short number looks like a bus or a house, so only a word for calling, in the languages served, makes it a link. */
const CALLED_NUMBERS =
  /(?<=(?<!\p{L})(?:call|dial|ring|phone|tel|emergency number|notruf|ruf|wähl|lig[au]|llam|marqu|appel|compos|chiam)(?:e[nrz]?|ar?|r|re)?(?:(?: \p{L}+){1,3}(?: (?:on|unter|au)|:))?(?:[\s.:]+(?:the|on|is|sie|die|den|para|o|al|le|il))*[\s.:]+)\d{2,6}(?: \d{3})?(?:(?:\s+(?:or|oder|ou|o)\s+|\s*\/\s*)\d{2,6})*(?![\p{L}\d]|[.,:-]\d| \d)/giu;

/** The same in Arabic and Chinese, and in Japanese, where the word follows the number. */
const CALLED_IN_OTHER_SCRIPTS =
  /(?<=(?:اتصل(?:ي|وا)?|الاتصال)(?: (?:بالرقم|على الرقم|على|بـ?))? ?|(?:拨打|致电|请打) ?)\d{2,6}(?![\d.,:-]?\d| \d)|(?<![\d-])\d{2,6}(?=番?[にへ](?:電話|通報|かけ))/gu;

/** After a name, as in "Frankfurter Ring 227", it is a street. The verb starts a clause or follows one of these words. */
const RING_ROAD =
  /(?<=[\p{L}\d](?: +|-))(?<!\b(?:please|just|to|and|or|then|so|you|can|could|should|must|always|now|emergency|help|doubt|worse|not) +)ring +$/iu;

function findAddresses(text: string): Link[] {
  return find(text, { defaultProtocol: 'https' }).filter(({ href }) => SAFE_ADDRESS.test(href));
}

/** With the country code, since a traveller's phone is seldom a local one. */
function findPhones(text: string, countryCode: string): Link[] {
  const country = countryCode.toUpperCase();
  return findPhoneNumbersInText(text, { defaultCountry: isSupportedCountry(country) ? country : undefined }).flatMap(
    ({ startsAt: start, endsAt: end, number }) => {
      const written = text.slice(start, end);
      const isNational =
        written.replace(/\P{Nd}/gu, '').length >= LEAST_NATIONAL_DIGITS && !OTHER_FIGURES.test(written);
      return written.includes('+') || isNational ? { start, end, href: `tel:${number.number}` } : [];
    },
  );
}

function findShortNumbers(text: string, emergencyNumber: string): Link[] {
  return [...text.matchAll(CALLED_NUMBERS), ...text.matchAll(CALLED_IN_OTHER_SCRIPTS)]
    .filter(({ index }) => !RING_ROAD.test(text.slice(0, index)))
    .flatMap((called) =>
      [...called[0].matchAll(/\d+(?: \d{3})?/g)].map(({ 0: digits, index }) => ({
        digits,
        start: called.index + index,
      })),
    )
    .filter(({ digits }) => digits.length > 2 || digits === emergencyNumber)
    .map(({ digits, start }) => ({ start, end: start + digits.length, href: `tel:${digits.replace(' ', '')}` }));
}

/** The web addresses, e-mail addresses and phone numbers in a message, in order and never overlapping. */
export function findLinks(text: string, region = { countryCode: '', emergencyNumber: '' }): Link[] {
  const links: Link[] = [];
  const { countryCode, emergencyNumber } = region;
  for (const link of [
    ...findAddresses(text),
    ...findPhones(text, countryCode),
    ...findShortNumbers(text, emergencyNumber),
  ]) {
    if (links.every(({ start, end }) => link.end <= start || link.start >= end)) links.push(link);
  }
  return links.sort((a, b) => a.start - b.start);
}
