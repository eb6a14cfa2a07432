import type { ChatCategory } from '../contract/chat.ts';
import type { Language } from '../contract/language/languages.ts';
import type { Context } from './context.ts';
import type { Sql, Transaction } from './db/db.ts';
import type { UserRow } from './db/tables/account.ts';
import type { ConversationRow } from './db/tables/chat.ts';
import type { Route } from './http/route.ts';
import type { Job } from './jobs/jobs.ts';

type MayRead = (ctx: Context, user: UserRow, subjectId: string) => Promise<boolean>;

/**
 * Whether a user may read the files attached to a record. `public` files need no token and may be cached for good.
 * Those that are public for now can be withdrawn, so a browser asks again each time before it shows its copy.
 */
export type MediaReaders =
  | 'public'
  | MayRead
  | { isPublicNow(ctx: Context, subjectId: string, mediaId: string): Promise<boolean>; otherwise: MayRead };

/** All that a feature holds about one user. */
export interface PersonalData {
  export(ctx: Context, userId: string, language: Language): Promise<Record<string, unknown>>;
  /** Runs ahead of `erase`, in small writes of its own, over what could be too much for that one transaction. */
  eraseBulk?(ctx: Context, userId: string): Promise<void>;
  /** Part of deleting the account. It may run again after a crash. */
  erase(ctx: Context, tx: Transaction, userId: string): Promise<void>;
}

/** A value and its labels. */
export type Sample = Record<string, string | number> & { value: number };

/** A gauge for `/metrics`. It is read when that is asked for, so requests pay nothing for it. */
export interface Measure {
  name: string;
  help: string;
  labelNames: string[];
  read(ctx: Context): Promise<Sample[]>;
}

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  measures?: Measure[];
  personalData?: PersonalData;
  /** Runs in the transaction that makes an account. */
  userAdded?(ctx: Context, tx: Transaction, user: UserRow): Promise<void>;
  /** Runs as an account's deletion begins, while its row still has its address and nothing has been erased. */
  userLeaving?(ctx: Context, tx: Transaction, user: UserRow): Promise<void>;
  /** Runs in the transaction of every change to a user's row, with that row locked. */
  userChanged?(ctx: Context, tx: Transaction, before: UserRow, after: UserRow): Promise<void>;
  /** A member of staff has lost their role, duty region or account, so what they were handling returns to its queue. */
  releaseWork?(ctx: Context, tx: Transaction, staffId: string): Promise<void>;
  /** Whether someone waits for the staff of this queue, other than in a chat. */
  isAnyoneWaiting?(sql: Sql, regionId: string, category: ChatCategory): Promise<boolean>;
  /** Whether the chat goes with work under way here. No timer of its own then closes it or takes it from its expert. */
  holdsChat?(sql: Sql, chat: ConversationRow): Promise<boolean>;
  /** Runs in the transaction that erases a chat's content, for what else was recorded about that chat. */
  chatErased?(tx: Transaction, conversationId: string): Promise<void>;
  /** Runs in the transaction that replaces some messages of these chats by "removed", with the chats locked. */
  messagesRemoved?(tx: Transaction, conversationIds: string[]): Promise<void>;
  /** Runs in the transaction that changes or empties a post's text, with the post locked. */
  postTextChanged?(tx: Transaction, postId: string): Promise<void>;
  /** Whether the user is getting or giving help that no allowance should stop. */
  isInEmergency?(sql: Sql, userId: string): Promise<boolean>;
  /** The addresses of photos that a post had, and that are still needed here. */
  photosHeld?(sql: Sql, postId: string): Promise<(string | null)[]>;
  /** By the kind of record, as given to `attachMedia`. */
  mediaReaders?: Record<string, MediaReaders>;
}
