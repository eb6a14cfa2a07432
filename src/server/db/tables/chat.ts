import type { Selectable } from 'kysely';
import type { ChatCategory, Conversation, Message } from '../../../contract/chat.ts';
import type { EpochMs } from './core.ts';

export interface ChatTables {
  conversations: {
    id: string;
    travellerId: string;
    expertId: string | null;
    category: ChatCategory;
    regionId: string;
    status: Conversation['status'];
    rating: number | null;
    createdAt: EpochMs;
    queuedAt: EpochMs;
    acceptedAt: EpochMs | null;
    closedAt: EpochMs | null;
    lastMessageAt: EpochMs;
    lastSeq: number;
    travellerReadSeq: number;
    expertReadSeq: number;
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
    sentAt: EpochMs;
  };
}

export type ConversationRow = Selectable<ChatTables['conversations']>;
export type MessageRow = Selectable<ChatTables['messages']>;
