import { randomUUID } from 'node:crypto';
import { tipsApi } from '../../src/contract/tips.ts';

export const TIP = {
  title: 'Metro tickets',
  body: 'Validate your Andante card before every ride, also when changing.',
};

/** Each character has as many accents as a message allows. */
export const longestWord = (characters) => `x${'\u0301'.repeat(31)}`.repeat(characters);

export const cardOf = ({ id, name }, body = '') => ({ kind: 'card', body, card: { kind: 'listing', id, title: name } });

/** The expert writes the reply that the offer is of. */
export async function offerOf({ expert, chat }, text = TIP) {
  const { id } = await expert.send(chat, text.body);
  return { ...text, conversationId: chat.id, messageId: id };
}

export async function offerTip(active, text = TIP) {
  return active.expert.api(tipsApi.offer, { params: { id: randomUUID() }, body: await offerOf(active, text) });
}
