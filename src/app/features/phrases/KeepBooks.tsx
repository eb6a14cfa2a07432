import type { ReactNode } from 'react';
import { languageOf } from '../../../contract/language/languages.ts';
import { languageSpokenIn } from '../../../contract/phrases/local-language.ts';
import { useKnownNumbers } from '../emergency/index.ts';
import { useBook, useOwnBook } from './books.ts';
import { useLocalLanguage } from './local-language.ts';

const THE_REGION = {};

/** Fetches the books before they are needed, and the region's too, for someone who has not set off yet. */
export default function KeepBooks(): ReactNode {
  const [region] = useKnownNumbers(THE_REGION).countries;
  useOwnBook();
  useBook(useLocalLanguage().language);
  useBook(languageOf(region && languageSpokenIn(region.countryCode)) ?? 'en');
  return null;
}
