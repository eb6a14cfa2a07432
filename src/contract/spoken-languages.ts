import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { ANSWERING_ROLES } from './chat.ts';
import { endpoint } from './endpoint.ts';
import { spokenLanguageOf } from './language/spoken.ts';
import { msg } from './language/words.ts';

const MAX_SPOKEN_LANGUAGES = 20;

const Code = z
  .string()
  .max(35)
  .refine(spokenLanguageOf, { error: msg('That is not the code of a language.') })
  .overwrite((tag) => spokenLanguageOf(tag) ?? tag);

const Listed = z.object({ languages: z.array(z.string()) });

export const spokenLanguagesApi = {
  get: endpoint({
    method: 'GET',
    path: '/spoken-languages',
    summary: 'List the languages that one speaks',
    access: ANSWERING_ROLES,
    reply: Listed,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/spoken-languages',
    summary: 'Replace the languages that one speaks, given as ISO 639 codes',
    access: ANSWERING_ROLES,
    body: z.object({
      languages: z
        .array(Code)
        .max(MAX_SPOKEN_LANGUAGES, { error: msg('List at most {max} languages.', { max: MAX_SPOKEN_LANGUAGES }) })
        .overwrite((codes) => uniq(codes).sort()),
    }),
    reply: Listed,
  }),
};
