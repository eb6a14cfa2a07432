import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { msg } from '../language/words.ts';

export const PHONE_RULE = msg('Give the whole number with its country code, such as {example}.', {
  example: '+351 912 345 678',
});

/**
 * No country is assumed, since a traveller's phone is seldom a local one. Only the length is checked:
 * a new range of numbers must not keep anyone from help.
 */
export function toInternational(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(
    typed
      .normalize('NFKC')
      .replace(/^\W*00/, '+')
      .replace(/^\W*\+/, '+'),
  );
  return phone?.isPossible() ? phone.number : undefined;
}

export function formatPhone(international: string): string {
  return parsePhoneNumberFromString(international)?.formatInternational() ?? international;
}
