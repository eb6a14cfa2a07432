import { readFileSync } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { memoize } from 'es-toolkit';
import Negotiator from 'negotiator';
import { bestLanguage, type Language } from '../contract/language/languages.ts';
import { adoptVoice, createVoice, inVoice, type Voice } from '../contract/language/words.ts';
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

/** Outside of this, the server speaks English. `work` must not be asynchronous. */
export function inLanguage<Result>(language: Language, work: () => Result): Result {
  return inVoice(voiceOf(language), work);
}

export function languageOfRequest({ headers }: { headers: IncomingHttpHeaders }): Language {
  return bestLanguage(new Negotiator({ headers }).languages());
}
