import { readFileSync } from 'node:fs';
import { CANNOT_START_TEXTS } from '../../src/app/cannot-start.ts';
import { directionOf } from '../../src/contract/language/languages.ts';
import { createVoice, inVoice, type Voice } from '../../src/contract/language/words.ts';
import { packagePath } from '../../src/server/paths.ts';
import { compileCatalogue, TRANSLATED } from './catalogues.ts';

const voices = await Promise.all(TRANSLATED.map(async (code) => createVoice(code, await compileCatalogue(code))));

const textsIn = (voice: Voice): string[] => inVoice(voice, () => CANNOT_START_TEXTS.map((words) => words()));

/** The page with its texts in every language, since it can load nothing. */
export function cannotStartPage(): string {
  const english = textsIn(createVoice('en', {}));
  const languages = voices.map((voice) => {
    const texts = Object.fromEntries(textsIn(voice).map((text, index) => [english[index], text]));
    return [voice.language, { dir: directionOf(voice.language), texts }];
  });
  const json = JSON.stringify(Object.fromEntries(languages)).replaceAll('<', '\\u003c');
  return readFileSync(packagePath('src/app/cannot-start.html'), 'utf8').replace('{/* languages */}', () => json);
}
