import { type I18n, type Messages, setupI18n } from '@lingui/core';
import { directionOf, LANGUAGES, type Language } from './languages.ts';

export type Values = Record<string, string | number>;
type Compiled = Messages[string];

/** A text that is put into words only when it is called, in whichever language is then in use. */
export type Words = () => string;

export interface Voice {
  language: Language;
  /** For numbers, dates and units. */
  locale: string;
  i18n: I18n;
}

/** Tells apart two messages that are alike in English, as in `Open [a shop]`. It is never shown. */
const CONTEXT = / \[[^\]]+\]$/;

export const englishOf = (id: string): string => id.replace(CONTEXT, '');

export function createVoice(
  language: Language,
  messages: Messages,
  locale: string = LANGUAGES[language].locale,
): Voice {
  // Phone numbers, coordinates and street signs have Western digits, so the figures beside them do too.
  // Timetables and tickets have Gregorian dates, which are not the default in Saudi Arabia.
  const withDigits = new Intl.Locale(locale, { numberingSystem: 'latn', calendar: 'gregory' }).toString();
  const i18n = setupI18n({ locale: language, locales: withDigits, messages: { [language]: messages } });
  return { language, locale: withDigits, i18n };
}

let voice = /* @__PURE__ */ createVoice('en', {});

export const currentVoice = (): Voice => voice;

/** For the app, which has one language from its start. */
export function adoptVoice(adopted: Voice): void {
  voice = adopted;
}

/** For the server, which answers many people at once. `work` must not be asynchronous. */
export function inVoice<Result>(other: Voice, work: () => Result): Result {
  const before = voice;
  voice = other;
  try {
    return work();
  } finally {
    voice = before;
  }
}

function asValue(value: string | number): string | number {
  if (typeof value === 'number') return value;
  // Lingui would read a backslash in someone's text as the start of an escape.
  const text = value.replace(/\\(?=[ux])/g, '\\x5c');
  // A name in Latin letters must not reorder the sentence around it.
  return directionOf(voice.language) === 'rtl' ? `\u2068${text}\u2069` : text;
}

/**
 * The message in the language in use. `id` is its English, in ICU's format, and must be written out at the call.
 * The app's build adds `compiled`, since the app has no compiler.
 */
export function t(id: string, values?: Values, compiled?: Compiled): string {
  const message = (compiled ?? (values ? englishOf(id) : [englishOf(id)])) as string;
  const safe = values && Object.fromEntries(Object.entries(values).map(([name, value]) => [name, asValue(value)]));
  return voice.i18n._(id, safe, { message });
}

/** `t` for later: for a constant, which is made before the language is known, and for whatever the server says. */
/* @__NO_SIDE_EFFECTS__ */
export function msg(id: string, values?: Values | (() => Values), compiled?: Compiled): Words {
  return () => t(id, typeof values === 'function' ? values() : values, compiled);
}
