import * as z from 'zod';
import { Conversation, MESSAGE_PAGE_SIZE, Message } from '../../../../contract/chat.ts';
import { COPIES, type Saved } from '../../../runtime/saved.ts';

/** The latest page of a chat, as the device keeps it. */
export const SavedTimeline = z.object({ conversation: Conversation, messages: z.array(Message) });
export type SavedTimeline = z.infer<typeof SavedTimeline>;

/** A photo that was seen. It is kept only for as long as its chat's copy. */
export const SavedPhoto = z.object({ conversationId: z.string(), photo: z.instanceof(Blob) });

export const chatKeyOf = (conversationId: string): string => COPIES.chat + conversationId;
export const photosKeyOf = (conversationId: string): string => `${COPIES.chatPhoto}${conversationId} `;

export function removeCopy(saved: Saved, conversationId: string): void {
  Promise.all([saved.remove(chatKeyOf(conversationId)), saved.removeAll(photosKeyOf(conversationId))]).catch(
    () => undefined,
  );
}

/** How many of a chat's latest page are not among these. */
export function countMissing({ lastSeq }: Conversation, messages: Message[]): number {
  const from = Math.max(0, lastSeq - MESSAGE_PAGE_SIZE);
  return lastSeq - from - messages.filter(({ seq }) => seq > from && seq <= lastSeq).length;
}
