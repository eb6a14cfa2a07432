import { readFileSync } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { memoize } from 'es-toolkit';
import Negotiator from 'negotiator';
import { config } from 'zod';
import { ar, de, en, es, fr, it, ja, pt, zhCN } from 'zod/locales';
import { bestLanguage, LANGUAGE_CODES, type Language } from '../contract/language/languages.ts';
import { adoptVoice, createVoice, currentVoice, inVoice, type Voice } from '../contract/language/words.ts';
import { packagePath } from './paths.ts';

/** English has no catalogue, since each message is its own English. */
const voiceOf = memoize((language: Language): Voice => {
  const messages =
    language === 'en' ? {} : JSON.parse(readFileSync(packagePath(`dist/languages/${language}.json`), 'utf8'));
  const voice = createVoice(language, messages);
  voice.i18n.setMessagesCompiler(memoize(compileMessage));
  return voice;
});

/** For a process that serves one person. */
export function adoptLanguage(language: Language): void {
  adoptVoice(voiceOf(language));
}

adoptLanguage('en');

const ZOD_LOCALES: Record<Language, typeof en> = { en, de, es, fr, it, pt, ja, zh: zhCN, ar };
const zodWordsOf = memoize((language: Language) => ZOD_LOCALES[language]().localeError);

// For a rule that has no message of its own.
config({ localeError: (issue) => zodWordsOf(currentVoice().language)(issue) });

/** Outside of this, the server speaks English. `work` must not be asynchronous. */
export function inLanguage<Result>(language: Language, work: () => Result): Result {
  return inVoice(voiceOf(language), work);
}

/** For what cannot stay `Words`, because it leaves the process before its reader is known. */
export function inEachLanguage<Result>(work: () => Result): Record<Language, Result> {
  const results = LANGUAGE_CODES.map((language) => [language, inLanguage(language, work)]);
  return Object.fromEntries(results);
}

export function languageOfRequest({ headers }: { headers: IncomingHttpHeaders }): Language {
  return bestLanguage(new Negotiator({ headers }).languages());
}
