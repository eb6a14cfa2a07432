import type { Language } from '../../language/languages.ts';
import { ar } from './ar.ts';
import { de } from './de.ts';
import { es } from './es.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';
import { ja } from './ja.ts';
import type { SearchWords } from './lexicon.ts';
import { pt } from './pt.ts';
import { zh } from './zh.ts';

/** English is in the index itself, from the types' own values and labels. */
export const SEARCH_WORDS: Record<Exclude<Language, 'en'>, SearchWords> = { de, es, fr, it, pt, ja, zh, ar };
