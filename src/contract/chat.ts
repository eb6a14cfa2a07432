import * as z from 'zod';
import { ById, ClientId, endpoint, Id, NoReply, Paged, pageOf, queryNumber, type Role, Timestamp } from './endpoint.ts';
import { Lat, Lon } from './geo.ts';
import { msg } from './language/words.ts';
import { MediaUrl } from './media.ts';
import { Phrasing } from './phrases.ts';
import { eventKind } from './realtime.ts';
import { requiredText, textUpTo } from './values/text.ts';

export const MAX_MESSAGE_LENGTH = 1600;
export const MESSAGE_PAGE_SIZE = 100;
export const CHAT_LIST_PAGE_SIZE = 30;
export const WAITING_NOTICE_MS = 120_000;
/** A chat returns to the queue when its expert has not written this long after accepting, */
export const FIRST_ANSWER_MS = 180_000;
/** or later leaves a message waiting for this long. */
export const UNREAD_LIMIT_MS = 600_000;
/** The typist repeats the signal this often, and a reader drops it after twice as long. */
export const TYPING_INTERVAL_MS = 3000;

export const CHAT_CATEGORIES = ['local', 'medical', 'roadside'] as const;
export const ChatCategory = z.enum(CHAT_CATEGORIES);
export type ChatCategory = z.infer<typeof ChatCategory>;

export const ANSWERING_ROLE = {
  local: 'local_expert',
  medical: 'medical_expert',
  roadside: 'operator',
} as const satisfies Record<ChatCategory, Role>;
export const ANSWERING_ROLES = Object.values(ANSWERING_ROLE);

export function categoryAnsweredBy(role: Role): ChatCategory | undefined {
  return CHAT_CATEGORIES.find((category) => ANSWERING_ROLE[category] === role);
}

/** A chat left open on a desk marks everything as read, so where help is at stake a message waits for an answer. */
export function isReadingEnough(category: ChatCategory): boolean {
  return category === 'local';
}

const Seq = z.number().int().min(0).max(2_000_000_000);
const Rating = z
  .number()
  .int()
  .min(1, { error: msg('Rate from 1 to 5.') })
  .max(5, { error: msg('Rate from 1 to 5.') });

export const ReturnReason = z.enum(['silent', 'left', 'handed_back']);
export type ReturnReason = z.infer<typeof ReturnReason>;

export const Conversation = z.object({
  id: Id,
  travellerId: Id,
  travellerName: z.string(),
  expertId: Id.nullable(),
  expertName: z.string().nullable(),
  category: ChatCategory,
  regionId: Id,
  status: z.enum(['queued', 'active', 'closed']),
  /** Why it last went back to the queue, where it then comes first. */
  returnReason: ReturnReason.nullable(),
  /** The expert has suggested that the traveller ask a medical expert instead. */
  isMedicalOffered: z.boolean(),
  rating: Rating.nullable(),
  createdAt: Timestamp,
  queuedAt: Timestamp,
  lastMessageAt: Timestamp,
  closedAt: Timestamp.nullable(),
  /** Its shared positions have been erased, some time after it closed. */
  isExpired: z.boolean(),
  /** When the time until all of it is erased began to count. Null while it is kept. */
  erasureFrom: Timestamp.nullable().default(null),
  /** Grows whenever messages are replaced by "removed", which is all that ever changes one. */
  removals: z.number().default(0),
  /** Messages are numbered 1 to `lastSeq` with no gaps. */
  lastSeq: Seq,
  travellerReadSeq: Seq,
  expertReadSeq: Seq,
  /** The expert has said that the messages up to here need no reply. */
  settledSeq: Seq.default(0),
  /** Grows with every change but a new message, so that a late copy never replaces a newer one. */
  version: z.number(),
});
export type Conversation = z.infer<typeof Conversation>;

/** Points at something in the region's catalogue. The title is for a reader whose copy lacks it. */
export const ChatCard = z.object({ kind: z.enum(['listing', 'guide', 'walkabout']), id: Id, title: textUpTo(200) });
export type ChatCard = z.infer<typeof ChatCard>;

const NoCoordinate = z.null().optional();
export const MessageContent = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    body: requiredText(MAX_MESSAGE_LENGTH, msg('Type a message.')),
    phrasing: Phrasing.optional(),
    lat: NoCoordinate,
    lon: NoCoordinate,
  }),
  z.object({ kind: z.literal('image'), body: MediaUrl, lat: NoCoordinate, lon: NoCoordinate }),
  z.object({ kind: z.literal('location'), body: textUpTo(MAX_MESSAGE_LENGTH).default(''), lat: Lat, lon: Lon }),
  z.object({
    kind: z.literal('card'),
    body: textUpTo(MAX_MESSAGE_LENGTH).default(''),
    card: ChatCard,
    lat: NoCoordinate,
    lon: NoCoordinate,
  }),
]);
export type MessageContent = z.infer<typeof MessageContent>;

export const Message = z.object({
  id: Id,
  conversationId: Id,
  seq: Seq,
  senderId: Id,
  kind: z.enum(['text', 'image', 'location', 'card']),
  body: z.string(),
  lat: Lat.nullable(),
  lon: Lon.nullable(),
  /** Only in a card, whose `body` is the sender's note. */
  card: ChatCard.optional(),
  /** Only in a text that is a phrase or a health card. */
  phrasing: Phrasing.optional(),
  sentAt: Timestamp,
  /** Always false from the server. A message is pending only while it is in a device's outbox. */
  pending: z.boolean(),
});
export type Message = z.infer<typeof Message>;

/** What is left of an erased message. No message that was sent is an empty text. */
export const REMOVED_CONTENT = { kind: 'text', body: '', lat: null, lon: null, card: null, phrasing: null } as const;
export const REMOVED_NOTE = msg('This message was removed');

export function isRemoved({ kind, body }: Pick<Message, 'kind' | 'body'>): boolean {
  return kind === REMOVED_CONTENT.kind && body === REMOVED_CONTENT.body;
}

export const ConversationSummary = Conversation.extend({
  unread: z.number(),
  lastMessage: Message.pick({ id: true, kind: true, body: true, phrasing: true, senderId: true })
    .partial({ id: true })
    .nullable(),
});
export type ConversationSummary = z.infer<typeof ConversationSummary>;

/** All that staff may know of a conversation before they accept it. */
export const QueueItem = Conversation.pick({ id: true, category: true, queuedAt: true, returnReason: true }).extend({
  question: z.string().nullable(),
  /** Where the question is a phrase. */
  phrasing: Phrasing.optional(),
  /** The language of the traveller's app. */
  language: z.string().nullable().default(null),
});
export type QueueItem = z.infer<typeof QueueItem>;

export function isParticipant(conversation: Pick<Conversation, 'travellerId' | 'expertId'>, userId: string): boolean {
  return conversation.travellerId === userId || conversation.expertId === userId;
}

export function canRate(conversation: Pick<Conversation, 'travellerId' | 'status'>, userId: string): boolean {
  return conversation.status === 'closed' && conversation.travellerId === userId;
}

export const messageAdded = eventKind('message', Message);
export const conversationChanged = eventKind('conversation', Conversation);
/** Tells an expert that a conversation is no longer theirs to read. */
export const conversationLost = eventKind('conversation-lost', ById, ['id']);
export const typingStarted = eventKind('typing', z.object({ conversationId: Id }), ['conversationId']);
/** Carries nothing, since what staff may see of a queue depends on who fetches it. */
export const queueChanged = eventKind('queue', z.null());

export const chatApi = {
  start: endpoint({
    method: 'POST',
    path: '/conversations',
    summary: 'Start a conversation, or get the open one of that category',
    access: ['traveller'],
    body: z.object({ category: ChatCategory }),
    reply: Conversation,
  }),
  list: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'List one’s conversations: open ones first, then the latest',
    access: 'user',
    query: Paged,
    reply: pageOf(ConversationSummary),
  }),
  queue: endpoint({
    method: 'GET',
    path: '/queue',
    summary: 'List the conversations waiting for one’s role and duty region: returned ones, then oldest first',
    access: ANSWERING_ROLES,
    query: Paged,
    reply: pageOf(QueueItem),
  }),
  get: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read a conversation',
    access: 'user',
    params: ById,
    reply: Conversation,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/conversations/:id/accept',
    summary: 'Take a queued conversation',
    access: ANSWERING_ROLES,
    params: ById,
    reply: Conversation,
  }),
  handBack: endpoint({
    method: 'POST',
    path: '/conversations/:id/hand-back',
    summary: 'Return one’s conversation to the head of the queue',
    access: ANSWERING_ROLES,
    params: ById,
    reply: NoReply,
  }),
  offerMedical: endpoint({
    method: 'POST',
    path: '/conversations/:id/medical-offer',
    summary: 'Offer the traveller a medical chat instead',
    access: [ANSWERING_ROLE.local, ANSWERING_ROLE.roadside],
    params: ById,
    reply: Conversation,
  }),
  close: endpoint({
    method: 'POST',
    path: '/conversations/:id/close',
    summary: 'Close a conversation',
    access: 'user',
    params: ById,
    reply: Conversation,
  }),
  rate: endpoint({
    method: 'PUT',
    path: '/conversations/:id/rating',
    summary: 'Rate a closed conversation',
    access: 'user',
    params: ById,
    body: z.object({ rating: Rating }),
    reply: Conversation,
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/conversations/:id/read',
    summary: 'Mark messages as read, up to a sequence number',
    access: 'user',
    params: ById,
    body: z.object({ seq: Seq }),
    reply: Conversation,
  }),
  settle: endpoint({
    method: 'PUT',
    path: '/conversations/:id/no-reply-needed',
    summary: 'Say that the messages up to a sequence number need no reply, so that the chat stays with one',
    access: ANSWERING_ROLES,
    params: ById,
    body: z.object({ seq: Seq }),
    reply: Conversation,
  }),
  typing: endpoint({
    method: 'POST',
    path: '/conversations/:id/typing',
    summary: 'Tell the other side that one is typing',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
  send: endpoint({
    method: 'PUT',
    path: '/conversations/:id/messages/:messageId',
    summary: 'Send a message; repeating the call returns the stored one',
    access: 'user',
    params: ById.extend({ messageId: ClientId }),
    body: MessageContent,
    reply: Message,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'List messages, oldest first, after a sequence number',
    access: 'user',
    params: ById,
    query: z.object({ after: queryNumber(Seq).optional(), cursor: queryNumber(Seq).optional() }),
    reply: pageOf(Message),
  }),
};
