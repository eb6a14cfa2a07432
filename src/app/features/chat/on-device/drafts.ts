import * as z from 'zod';
import { ChatCard } from '../../../../contract/chat.ts';
import { Position } from '../../../../contract/geo.ts';
import { hasVisibleText } from '../../../../contract/values/text.ts';
import { draftKeyOf, saveDraft } from '../../../runtime/draft.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store, type WritableStore } from '../../../runtime/store.ts';

const NamedPlace = Position.extend({ name: z.string() });

/** What is in a chat's text box, or on its way there. */
export interface Question {
  text: string;
  place?: z.infer<typeof NamedPlace>;
  card?: ChatCard;
}

export const NO_DRAFT: Question = { text: '', place: undefined, card: undefined };
const KEYS = { text: 'chat ', place: 'chat place ', card: 'chat card ' } as const;

export const isWorthKeeping = ({ text, card }: Question): boolean => hasVisibleText(text) || card !== undefined;

/** Kept apart from the text box, which goes when the other side closes the chat. */
export interface Drafts {
  of(conversationId: string): Store<Question>;
  change(conversationId: string, changes: Partial<Question>): void;
  /** It goes after whatever was typed. */
  add(conversationId: string, question: Question): Promise<void>;
  move(fromId: string, toId: string): Promise<void>;
}

export function createDrafts(session: Pick<Session, 'saved' | 'connection'>): Drafts {
  const drafts = new Map<string, { store: WritableStore<Question>; loading: Promise<void> }>();

  async function load(id: string, store: WritableStore<Question>): Promise<void> {
    const read = <Value>(part: keyof Question, schema: z.ZodType<Value>): Promise<Value | undefined> =>
      session.saved.get(draftKeyOf(KEYS[part] + id), schema).catch(() => undefined);
    const [text = '', place, card] = await Promise.all([
      read('text', z.string()),
      read('place', NamedPlace),
      read('card', ChatCard),
    ]);
    if (store.get() === NO_DRAFT) store.set({ text, place, card });
  }

  function open(id: string): { store: WritableStore<Question>; loading: Promise<void> } {
    const store = createStore(NO_DRAFT);
    const draft = drafts.get(id) ?? { store, loading: load(id, store) };
    drafts.set(id, draft);
    return draft;
  }

  async function read(id: string): Promise<Question> {
    await open(id).loading;
    return open(id).store.get();
  }

  function change(id: string, changes: Partial<Question>): void {
    const { store } = open(id);
    store.set({ ...store.get(), ...changes });
    for (const part of ['text', 'place', 'card'] as const) {
      if (part in changes) saveDraft(session, KEYS[part] + id, changes[part] || undefined);
    }
  }

  async function add(id: string, { text, place, card }: Question): Promise<void> {
    const typed = await read(id);
    const isThere = `\n${typed.text.trim()}\n`.includes(`\n${text.trim()}\n`) || !hasVisibleText(text);
    // What was attached belongs to the words that stay.
    const kept = isWorthKeeping(typed) ? typed : NO_DRAFT;
    change(id, {
      text: isThere ? typed.text : `${typed.text.trim()}\n${text}`.trimStart(),
      place: place ?? kept.place,
      card: card ?? kept.card,
    });
  }

  return {
    of: (id) => open(id).store,
    change,
    add,
    async move(fromId, toId) {
      const [left, present] = [await read(fromId), await read(toId)];
      if (fromId === toId || !isWorthKeeping(left)) return;
      await add(toId, { text: left.text, place: present.place ?? left.place, card: present.card ?? left.card });
      change(fromId, NO_DRAFT);
    },
  };
}
