import * as z from 'zod';
import { textUpTo } from './values/text.ts';

export const MAX_NOTE_LENGTH = 200;
export const MAX_CONTACT_LENGTH = 60;
const MAX_TERMS = 100;

/** A key of the phrasebooks, such as `symptoms-fever`. Any is allowed, since the sender's books may be newer. */
export const PhraseId = z.string().regex(/^[a-z]{1,20}-[a-zA-Z0-9]{1,30}$/);

const Note = textUpTo(MAX_NOTE_LENGTH);

export const HealthCard = z.object({
  terms: z.array(PhraseId).max(MAX_TERMS),
  /** What the lists lack, as it was typed. */
  notes: z.object({ allergy: Note, diet: Note, condition: Note, medicine: Note }),
  contact: z.object({ name: textUpTo(MAX_CONTACT_LENGTH), phone: textUpTo(MAX_CONTACT_LENGTH) }),
});
export type HealthCard = z.infer<typeof HealthCard>;

/** Lets each reader word a text message in their own language. Its `body` says the same in English. */
export const Phrasing = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('phrase'), id: PhraseId }),
  z.object({ kind: z.literal('health'), card: HealthCard }),
]);
export type Phrasing = z.infer<typeof Phrasing>;
