import * as z from 'zod';
import { ANSWERING_ROLES, ChatCategory } from './chat.ts';
import { ById, ClientId, endpoint, Id, NoReply, pageOf, Timestamp } from './endpoint.ts';
import { msg, t } from './language/words.ts';
import { eventKind } from './realtime.ts';
import { requiredText } from './values/text.ts';
import { MINUTE_MS } from './values/time.ts';

export const MAX_SAVED_REPLIES = 50;
const MAX_SAVED_REPLY_LENGTH = 1000;

/** What a traveller may know of one queue. */
export const Cover = z.object({
  category: ChatCategory,
  isOnDuty: z.boolean(),
  /** The codes of the languages that those on duty have listed. */
  languages: z.array(z.string()).default([]),
  /** The median of recent waits. Null until there are enough of them to go by. */
  usualWaitMs: z.number().nullable(),
});
export type Cover = z.infer<typeof Cover>;

const Shift = z.object({ endsAt: Timestamp.nullable() });

export const SavedReplyText = z.object({ text: requiredText(MAX_SAVED_REPLY_LENGTH, msg('Type the reply.')) });
export const SavedReply = z.object({ id: Id, text: z.string() });
export type SavedReply = z.infer<typeof SavedReply>;

/** "under a minute", "4 min" or "3 h" */
export function describeDuration(ms: number): string {
  const minutes = Math.round(ms / MINUTE_MS);
  if (ms < MINUTE_MS) return t('under a minute [a wait, inside a sentence]');
  return minutes < 120
    ? t('{minutes, number} min', { minutes })
    : t('{hours, number} h', { hours: Math.round(minutes / 60) });
}

/** Sent to waiting travellers, to administrators, and to those for whom a block changes who is on duty. */
export const dutyChanged = eventKind('duty', z.null());
/** Sent to everyone when a queue gains its first member of staff, or loses one. */
export const coverChanged = eventKind('cover', z.object({ regionId: Id }));

export const staffingApi = {
  cover: endpoint({
    method: 'GET',
    path: '/regions/:id/cover',
    summary: 'Say for each kind of chat whether someone who could answer one is on duty, and the usual wait',
    access: 'user',
    params: ById,
    reply: pageOf(Cover),
  }),
  shift: endpoint({
    method: 'GET',
    path: '/shift',
    summary: 'Read when one’s shift lapses; null when off duty',
    access: ANSWERING_ROLES,
    reply: Shift,
  }),
  renewShift: endpoint({
    method: 'PUT',
    path: '/shift',
    summary: 'Be on duty for a whole shift from now',
    access: ANSWERING_ROLES,
    reply: Shift,
  }),
  savedReplies: endpoint({
    method: 'GET',
    path: '/saved-replies',
    summary: 'List one’s saved replies, oldest first',
    access: ANSWERING_ROLES,
    reply: pageOf(SavedReply),
  }),
  saveReply: endpoint({
    method: 'PUT',
    path: '/saved-replies/:id',
    summary: 'Add or change a saved reply',
    access: ANSWERING_ROLES,
    params: z.object({ id: ClientId }),
    body: SavedReplyText,
    reply: SavedReply,
  }),
  removeReply: endpoint({
    method: 'DELETE',
    path: '/saved-replies/:id',
    summary: 'Remove a saved reply',
    access: ANSWERING_ROLES,
    params: ById,
    reply: NoReply,
  }),
};
