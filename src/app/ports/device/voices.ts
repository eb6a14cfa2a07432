import { displayName } from '../../../contract/language/formats.ts';
import { languageOf } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import { DeviceError } from './port.ts';

/** These would read Mandarin's characters as Cantonese. */
const CANTONESE = /^zh-(Hant-)?(HK|MO|yue)/i;

/** One for the very locale, else any of its language. Fails where there is none: another language's is gibberish. */
export function chooseVoice<Voice extends { lang: string }>(voices: Voice[], locale: string): Voice {
  const tagOf = ({ lang }: Voice): string => lang.replaceAll('_', '-');
  const language = languageOf(locale);
  const able = voices.filter((voice) => languageOf(voice.lang) === language && !CANTONESE.test(tagOf(voice)));
  const voice = able.find((each) => tagOf(each) === locale) ?? able[0];
  if (voice) return voice;
  throw new DeviceError(
    'unavailable',
    t('This device has no voice for {language}. Show the screen instead.', {
      language: displayName('language', language ?? locale),
    }),
  );
}

export const speechFailure = (): DeviceError =>
  new DeviceError('unavailable', t('This device could not speak just now. Show the screen instead.'));
