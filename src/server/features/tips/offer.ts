import { windowed } from 'es-toolkit';
import { msg } from '../../../contract/language/words.ts';
import { conflict, fieldProblem, forbidden } from '../../../contract/problem.ts';
import type { Tip, TipOffer, TipText } from '../../../contract/tips.ts';
import { fold } from '../../../contract/values/text.ts';
import { HOUR_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { notFound } from '../../not-found.ts';
import { loadOwnConversation } from '../chat/index.ts';
import { loadRegion } from '../regions/index.ts';
import { loadTip } from './tips.ts';
import { findName } from './travellers-name.ts';

const OFFERS = { name: 'tips', max: 50, windowMs: 24 * HOUR_MS, refusal: msg('You have offered many tips today.') };
/** Fewer words in a row may be shared by chance, or be the name of a place, unless they are a whole message. */
const QUOTE_WORDS = 6;
const WHOLE_MESSAGE_WORDS = 4;
/** An e-mail address, a handle or a phone number. It tries each word once, however long. */
const CONTACT = /(?<!\S)[^\s@]*@\S+\w|\d[\d ().-]{5,}\d/g;

function quotesOf(message: string): string[] {
  const words = fold(message).split(' ');
  const runs = words.length < WHOLE_MESSAGE_WORDS ? [] : windowed(words, Math.min(words.length, QUOTE_WORDS));
  return [...runs.map((run) => run.join(' ')), ...(message.match(CONTACT) ?? []).map(fold)];
}

/** A reply can repeat its question or greet by name, and the editor cannot see the chat to tell. */
function refuseTravellersWords(tip: TipText, travellerName: string, cityName: string, messages: string[]): void {
  const quotes = messages.flatMap(quotesOf).filter(({ length }) => length > 2);
  for (const field of ['title', 'body'] as const) {
    const text = ` ${fold(tip[field])} `;
    const found = findName(tip[field], travellerName, cityName) ?? quotes.find((words) => text.includes(` ${words} `));
    if (found)
      throw fieldProblem(
        400,
        'travellers_words',
        field,
        msg('Leave out “{found}”. A tip may not quote or name the traveller.', { found }),
      );
  }
}

export async function offerTip({ db, clock }: Context, expert: UserRow, id: string, offer: TipOffer): Promise<Tip> {
  const { conversationId, messageId, title, body } = offer;
  const { category, regionId, travellerId, travellerName } = await loadOwnConversation(db.sql, expert, conversationId);
  const messages = await db.sql
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .execute();
  const reply = messages.find((message) => message.id === messageId);
  if (!reply) throw notFound('message');
  if (category !== 'local' || reply.senderId !== expert.id || travellerId === expert.id || reply.kind !== 'text')
    throw forbidden(msg('Only your own written reply in a local-advice chat can become a tip.'));
  const written = messages.flatMap((message) => (message.senderId === travellerId ? message.body : []));
  refuseTravellersWords(offer, travellerName ?? '', (await loadRegion(db.sql, regionId)).name, written);

  return db.write(async (tx) => {
    const row = { id, authorId: expert.id, title, body };
    const { numInsertedOrUpdatedRows } = await tx.sql
      .insertInto('tips')
      .values({ ...row, regionId, status: 'offered', writtenAt: reply.sentAt })
      .onConflict((clash) => clash.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows) await spendQuota(tx, OFFERS, expert.id, clock.now());
    // Its words never change, so what an editor approves is what they read.
    await tx.sql
      .selectFrom('tips')
      .select('id')
      .where((tip) => tip.and(row))
      .executeTakeFirstOrThrow(() => conflict('id_reused', msg('A different tip already has this id.')));
    return loadTip(tx.sql, id);
  });
}
