import { MAX_MESSAGE_LENGTH, type MessageContent } from '../chat.ts';
import type { Phrasing } from '../phrases.ts';
import { shorten } from '../values/text.ts';
import { wordCard } from './health-card.ts';
import type { Phrasebook } from './phrasebook.ts';

/** Undefined where the book is older than the sender's, and lacks some of it. */
export function toPlainText(phrasing: Phrasing, book: Phrasebook): string | undefined {
  if (phrasing.kind === 'phrase') return book[phrasing.id];
  return wordCard(phrasing.card, book)
    ?.map(({ heading, terms, typed }) => `${heading} ${[...terms, ...typed].join('; ')}`)
    .join('\n');
}

/** An ordinary text in English, which a client that knows nothing of phrases shows as it is. */
export function toMessageContent(phrasing: Phrasing, english: Phrasebook): MessageContent {
  const body = shorten(toPlainText(phrasing, english) ?? '', MAX_MESSAGE_LENGTH).toWellFormed();
  return { kind: 'text', body, phrasing };
}
