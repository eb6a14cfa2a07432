import type { Generated, Selectable } from 'kysely';
import type { ChatCategory, Conversation, Message } from '../../../contract/chat.ts';
import type { EpochMs, Flag } from './core.ts';

export interface ChatTables {
  conversations: {
    id: string;
    travellerId: string;
    expertId: string | null;
    category: ChatCategory;
    regionId: string;
    status: Conversation['status'];
    returnReason: Conversation['returnReason'];
    /** When it last went back to the queue, where it keeps its `queuedAt`. */
    returnedAt: EpochMs | null;
    isMedicalOffered: Flag;
    /** From its start until it was first accepted. */
    waitedMs: number | null;
    /** It was started for a traveller whom an operator was already helping, so it had no wait. */
    isFollowUp: Generated<Flag>;
    rating: number | null;
    createdAt: EpochMs;
    queuedAt: EpochMs;
    acceptedAt: EpochMs | null;
    closedAt: EpochMs | null;
    /** It closed a retention period ago, and its positions are erased. */
    isExpired: Generated<Flag>;
    /** Set while its erasure counts from something other than closing: a deletion, or the upgrade that brought the rule. */
    erasureFrom: EpochMs | null;
    removals: Generated<number>;
    lastMessageAt: EpochMs;
    lastSeq: number;
    travellerReadSeq: number;
    expertReadSeq: number;
    /** A side that was notified of a message is not notified again until it has read up to here. */
    travellerToldSeq: number;
    expertToldSeq: number;
    /** When the expert last attended to the chat other than by writing. */
    expertActedAt: EpochMs | null;
    /** The expert has said that the messages up to here need no reply. */
    settledSeq: Generated<number>;
    version: number;
  };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    senderId: string;
    kind: Message['kind'];
    body: string;
    lat: number | null;
    lon: number | null;
    /** Both are JSON. */
    card: string | null;
    phrasing: string | null;
    sentAt: EpochMs;
  };
}

export type ConversationRow = Selectable<ChatTables['conversations']>;
export type MessageRow = Selectable<ChatTables['messages']>;
