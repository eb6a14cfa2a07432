// untranslated file: for the operator, in `doctor`
import * as z from 'zod';
import type { Language } from '../../../contract/language/languages.ts';
import { type TranslatorAdapter, TranslatorError } from './port.ts';
import { expectReply, QUOTA_REST_MS, requester } from './request.ts';

const QUOTA_SPENT = 456;
/** As a target, each of these must name its variant. */
const VARIANTS: Partial<Record<Language, string>> = { en: 'EN-GB', pt: 'PT-PT', zh: 'ZH-HANS' };

const Reply = z.object({
  translations: z.tuple([z.object({ text: z.string(), detected_source_language: z.string() })]),
});
const Usage = z.object({ character_count: z.number(), character_limit: z.number() });

/** The free plan has an address of its own, and its keys say so. */
export const deepLUrlFor = (key: string): string => `https://${key.endsWith(':fx') ? 'api-free' : 'api'}.deepl.com`;

/** https://developers.deepl.com/api-reference/translate */
export function createDeepL(key: string, url = deepLUrlFor(key)): TranslatorAdapter {
  const request = requester(url, { authorization: `DeepL-Auth-Key ${key}` });
  return {
    name: 'DeepL',

    async translate({ text, to }, signal) {
      const order = { text: [text], target_lang: VARIANTS[to] ?? to.toUpperCase(), preserve_formatting: true };
      const answer = await request('v2/translate', signal, order);
      if (answer.status === QUOTA_SPENT)
        throw new TranslatorError('the account’s characters for this period are used up', QUOTA_REST_MS);
      const [translation] = expectReply(answer, Reply).translations;
      return { text: translation.text, from: translation.detected_source_language };
    },

    async inspect(signal) {
      const usage = expectReply(await request('v2/usage', signal), Usage);
      return `${usage.character_count} of this period’s ${usage.character_limit} characters are used.`;
    },
  };
}
