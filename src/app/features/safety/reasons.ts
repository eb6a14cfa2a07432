import { msg, type Words } from '../../../contract/language/words.ts';

// untranslated: a report stores the key, so that each editor reads it in their own language
export const REASONS: Record<string, Words> = {
  'Spam or a scam': msg('Spam or a scam'),
  'Abuse or hate': msg('Abuse or hate'),
  'Sexual or violent content': msg('Sexual or violent content'),
  'Someone’s private details': msg('Someone’s private details'),
  'Something else': msg('Something else'),
};

const SEPARATOR = ': ';

export function joinReason(choice: string, details: string): string {
  return details ? choice + SEPARATOR + details : choice;
}

/** The fixed choice in the reader's language, and the reporter's own words. Either may be missing. */
export function splitReason(reason: string): { choice?: string; details: string } {
  const [first = '', ...rest] = reason.split(SEPARATOR);
  return Object.hasOwn(REASONS, first)
    ? { choice: REASONS[first]?.(), details: rest.join(SEPARATOR) }
    : { details: reason };
}
