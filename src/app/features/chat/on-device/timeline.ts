import { type Conversation, chatApi, MESSAGE_PAGE_SIZE, type Message } from '../../../../contract/chat.ts';
import { isTemporary } from '../../../../contract/client.ts';
import { msg } from '../../../../contract/language/words.ts';
import { Problem } from '../../../../contract/problem.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { chatKeyOf, removeCopy, SavedTimeline } from './copies.ts';

export interface TimelineState {
  conversation: Conversation | undefined;
  /** In the server's order. */
  messages: Message[];
  /** No message up to this one is missing. */
  completeTo: number;
  hasEarlier: boolean;
  /** It could be read here, and no longer can. */
  isLost: boolean;
  error: unknown;
}

/** One conversation as this device knows it. Events only hurry what a fetch would bring. */
export interface Timeline {
  id: string;
  state: Store<TimelineState>;
  receiveMessage(message: Message): void;
  receiveConversation(conversation: Conversation): void;
  /** Drops it from the screen and the device. */
  lose(): void;
  catchUp(): Promise<void>;
  loadEarlier(): Promise<void>;
}

export function createTimeline({ api, saved }: Pick<Session, 'api' | 'saved'>, id: string): Timeline {
  const params = { id };
  const state = createStore<TimelineState>({
    conversation: undefined,
    messages: [],
    completeTo: 0,
    hasEarlier: false,
    isLost: false,
    error: undefined,
  });
  const known = new Map<number, Message>();
  let conversation: Conversation | undefined;
  /** Every message after `from`, up to `to`, is known. Unset until the first fetch. */
  let range: { from: number; to: number } | undefined;
  let fetching: Promise<void> | undefined;
  let isStale = false;
  let isLost = false;
  let isCopyRead = false;

  function show(error?: unknown): void {
    while (range && known.has(range.to + 1)) range.to++;
    const from = range?.from ?? 0;
    const messages = [...known.values()].filter(({ seq }) => seq > from).sort((a, b) => a.seq - b.seq);
    state.set({
      conversation,
      messages,
      completeTo: range?.to ?? 0,
      hasEarlier: from > 0,
      isLost: isLost && !conversation,
      error,
    });
    if (!conversation || !isCopyRead) return;
    saved.set(chatKeyOf(id), { conversation, messages: messages.slice(-MESSAGE_PAGE_SIZE) }).catch(() => undefined);
  }

  function dropMessages(): void {
    range = undefined;
    known.clear();
    removeCopy(saved, id);
  }

  function keepNewer(candidate: Conversation): void {
    if (conversation && candidate.version < conversation.version) return;
    if (conversation && candidate.removals > conversation.removals) dropMessages();
    conversation = candidate;
  }

  async function fetchAfter(after: number): Promise<{ lastSeq: number | undefined; hasMore: boolean }> {
    const { items, next } = await api(chatApi.messages, { params, query: { after } });
    for (const message of items) known.set(message.seq, message);
    return { lastSeq: items.at(-1)?.seq, hasMore: next !== null };
  }

  async function fetchMissing(): Promise<void> {
    const held = state.get();
    const fresh = await api(chatApi.get, { params });
    // Only a server that was restored from a backup can be behind what it had already sent.
    if (fresh.version < (held.conversation?.version ?? 0) || fresh.lastSeq < (held.messages.at(-1)?.seq ?? 0)) {
      conversation = undefined;
      dropMessages();
    }
    keepNewer(fresh);
    const from = Math.max(0, fresh.lastSeq - MESSAGE_PAGE_SIZE);
    const reached = range ?? { from, to: from };
    for (let isBehind = reached.to < fresh.lastSeq; isBehind; ) {
      const { lastSeq = fresh.lastSeq, hasMore } = await fetchAfter(reached.to);
      reached.to = Math.max(reached.to, lastSeq);
      isBehind = hasMore;
    }
    // What was fetched may be from before a removal, which has asked for another fetch.
    if (conversation?.removals === fresh.removals) range = reached;
  }

  async function fetchUntilFresh(): Promise<void> {
    try {
      // What prompted a second call may have happened after the first one's fetch.
      while (isStale) {
        isStale = false;
        await fetchMissing();
        show();
      }
    } catch (error) {
      if (!isTemporary(error)) forget();
      show(error);
    } finally {
      fetching = undefined;
    }
  }

  function forget(): void {
    isLost ||= conversation !== undefined;
    conversation = undefined;
    dropMessages();
  }

  function catchUp(): Promise<void> {
    isStale = true;
    fetching ??= fetchUntilFresh();
    return fetching;
  }

  function showAndFillGap(lastSeq: number): void {
    show();
    if (!range || range.to < lastSeq) void catchUp();
  }

  function takeInCopy(copy?: SavedTimeline): void {
    isCopyRead = true;
    const { error } = state.get();
    if (error && !isTemporary(error)) return;
    if (copy && conversation && copy.conversation.removals < conversation.removals) removeCopy(saved, id);
    else if (copy && !range) {
      if (!conversation || conversation.version < copy.conversation.version) conversation = copy.conversation;
      for (const message of copy.messages) if (!known.has(message.seq)) known.set(message.seq, message);
    }
    show(error);
  }

  saved.get(chatKeyOf(id), SavedTimeline).then(takeInCopy, () => takeInCopy());

  return {
    id,
    state,
    catchUp,
    lose() {
      forget();
      show(new Problem(404, 'not_found', msg('That conversation was not found.')));
      // This also clears what a fetch that is under way brings back, and finds a chat that was accepted again.
      void catchUp();
    },
    receiveMessage(message) {
      known.set(message.seq, message);
      showAndFillGap(message.seq);
    },
    receiveConversation(changed) {
      keepNewer(changed);
      showAndFillGap(changed.lastSeq);
    },
    async loadEarlier() {
      const extended = range;
      if (!extended) return;
      const from = Math.max(0, extended.from - MESSAGE_PAGE_SIZE);
      await fetchAfter(from);
      extended.from = Math.min(extended.from, from);
      show();
    },
  };
}
