import * as z from 'zod';
import { LANGUAGE_CODES, type Language, languageOf } from '../../../contract/language/languages.ts';
import { languageSpokenIn } from '../../../contract/phrases/local-language.ts';
import { useStore } from '../../runtime/context.ts';
import { readJson } from '../../runtime/local.ts';
import { createStore } from '../../runtime/store.ts';
import { useKnownNumbers } from '../emergency/index.ts';

const KEY = 'local language';

/** A choice holds for the country where it was made, so the next border needs no new one. */
const Choice = z.object({ language: z.enum(LANGUAGE_CODES), countryCode: z.string().optional() });
const choice = createStore(readJson(localStorage.getItem(KEY), Choice));

export interface LocalLanguage {
  language: Language;
  /** The code of what is spoken here, where English stands in for it. */
  lacking: string | undefined;
  choose(language: Language): void;
}

/** That of the country whose emergency numbers come first. */
export function useLocalLanguage(): LocalLanguage {
  const countryCode = useKnownNumbers().countries[0]?.countryCode;
  const last = useStore(choice);
  const spoken =
    last?.countryCode === countryCode && last ? last.language : countryCode && languageSpokenIn(countryCode);
  return {
    language: languageOf(spoken) ?? 'en',
    lacking: languageOf(spoken) ? undefined : spoken,
    choose(language) {
      choice.set({ language, countryCode });
      localStorage.setItem(KEY, JSON.stringify(choice.get()));
    },
  };
}
