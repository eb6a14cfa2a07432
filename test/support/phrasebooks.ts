import { readFileSync } from 'node:fs';
import { LANGUAGE_CODES } from '../../src/contract/language/languages.ts';
import { packagePath } from '../../src/server/paths.ts';

const read = (language) => readFileSync(packagePath(`src/locales/phrasebooks/phrases-${language}.json`), 'utf8');

export const BOOKS = Object.fromEntries(LANGUAGE_CODES.map((language) => [language, JSON.parse(read(language))]));
