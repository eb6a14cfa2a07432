import { useEffect } from 'react';
import * as z from 'zod';
import { directionOf, type Language } from '../../../contract/language/languages.ts';
import { currentVoice } from '../../../contract/language/words.ts';
import { Phrasebook } from '../../../contract/phrases/phrasebook.ts';
import english from '../../../locales/phrasebooks/phrases-en.json';
import { useIsOnline, useStore } from '../../runtime/context.ts';
import { openSaved } from '../../runtime/saved.ts';
import { createStore } from '../../runtime/store.ts';

const WAIT_MS = 10_000;

/** It comes with the code, so there is always something to show. */
export const ENGLISH: Phrasebook = english;

/** Each is named after its contents. */
const ADDRESSES = import.meta.glob<string>(['../../../locales/phrasebooks/*.json', '!**/phrases-en.json'], {
  eager: true,
  query: '?url',
  import: 'default',
});

const Kept = z.object({ address: z.string(), book: Phrasebook });
/** They belong to the device, and outlast a sign-out. */
const saved = openSaved('phrasebooks');
/** Null for one that is not on the device and could not be fetched. */
const books = createStore<Partial<Record<Language, Phrasebook | null>>>({ en: ENGLISH });
const opened = new Set<Language>(['en']);

async function openBook(language: Language): Promise<void> {
  if (opened.has(language)) return;
  opened.add(language);
  const address = ADDRESSES[`../../../locales/phrasebooks/phrases-${language}.json`] ?? '';
  const offer = (book: Phrasebook | null): void => books.set({ ...books.get(), [language]: book });
  const kept = await saved.get(language, Kept).catch(() => undefined);
  // An earlier version's serves until the new one has come.
  if (kept) offer({ ...ENGLISH, ...kept.book });
  if (kept?.address === address) return;
  try {
    const response = await fetch(address, { signal: AbortSignal.timeout(WAIT_MS) });
    const book = Phrasebook.parse(response.ok && (await response.json()));
    offer(book);
    await saved.set(language, { address, book });
  } catch {
    opened.delete(language);
    if (!books.get()[language]) offer(null);
  }
}

export interface OpenBook {
  /** English until the one that was asked for is there. */
  language: Language;
  book: Phrasebook;
  /** For an element that holds its words. */
  marks: { lang: Language; dir: 'ltr' | 'rtl' };
  isMissing: boolean;
}

/** Downloads it once, and keeps it for when there is no signal. */
export function useBook(wanted: Language): OpenBook {
  const isOnline = useIsOnline();
  // biome-ignore lint/correctness/useExhaustiveDependencies: a returning signal is the time to try again
  useEffect(() => void openBook(wanted), [wanted, isOnline]);
  const book = useStore(books)[wanted];
  const language = book ? wanted : 'en';
  return {
    language,
    book: book ?? ENGLISH,
    marks: { lang: language, dir: directionOf(language) },
    isMissing: book === null,
  };
}

export const useOwnBook = (): OpenBook => useBook(currentVoice().language);
