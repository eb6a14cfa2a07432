import * as z from 'zod';
import { LanguageCode } from './account.ts';
import type { ChatCategory } from './chat.ts';
import { ById, endpoint, Id } from './endpoint.ts';

/** How long the server waits for its translator. */
export const TRANSLATION_DEADLINE_MS = 20_000;

/** A mistranslation could do harm, so the original stays in view, and no outside service may read it. */
export const isSensitive = (category: ChatCategory): boolean => category !== 'local';

export function mayTranslate(translator: { isOwn: boolean } | undefined, isTextSensitive: boolean): boolean {
  return translator !== undefined && (translator.isOwn || !isTextSensitive);
}

export const hasWords = (text: string): boolean => /\p{L}/u.test(text);

const plainest = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** A name, or a word that both languages have, comes back from a translator as it went in. */
export const readsTheSame = (original: string, translated: string): boolean =>
  plainest(original) === plainest(translated);

export const Translation = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('translated'),
    text: z.string(),
    /** The original's language, where the translator named it. */
    from: z.string().nullable(),
    /** What was translated, which a reader's older copy of an edited post may differ from. */
    original: z.string(),
  }),
  /** It is in that language already, or has no words. */
  z.object({ outcome: z.literal('unneeded') }),
  /** The server has no translator that may read it, or failed on what is probably in that language already. */
  z.object({ outcome: z.literal('unavailable') }),
]);
export type Translation = z.infer<typeof Translation>;

const Wanted = z.object({ language: LanguageCode });

export const translationApi = {
  ofMessage: endpoint({
    method: 'POST',
    path: '/conversations/:id/messages/:messageId/translation',
    summary: 'Get a machine translation of a message. It answers 503 when the translator fails',
    access: 'user',
    params: ById.extend({ messageId: Id }),
    body: Wanted,
    reply: Translation,
  }),
  ofPost: endpoint({
    method: 'POST',
    path: '/posts/:id/translation',
    summary: 'Get a machine translation of a post. It answers 503 when the translator fails',
    access: 'user',
    params: ById,
    body: Wanted,
    reply: Translation,
  }),
};
