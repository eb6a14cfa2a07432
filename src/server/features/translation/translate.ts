import type { Language } from '../../../contract/language/languages.ts';
import { msg } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { hasWords, mayTranslate, readsTheSame, type Translation } from '../../../contract/translation.ts';
import { DAY_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import { type Quota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { KeptTranslation } from '../../db/tables/translation.ts';
import type { Order, Translator } from '../../ports/translator/port.ts';

/** A shorter text counts as this, since each one is a call. */
const LEAST_CHARACTERS = 20;
const FAILED = msg('This could not be translated just now.');

/** A text that the caller may read. */
export interface Original {
  key: string;
  text: string;
  writerId: string;
  isSensitive: boolean;
  findKept(sql: Sql, language: Language): Promise<KeptTranslation | undefined>;
  /** Keeps nothing, and says no, if the original has changed or gone since it was read. */
  keep(tx: Transaction, translation: KeptTranslation): Promise<boolean>;
}

/** Medical and roadside chats have their own, so that a day of reading the feed never silences a doctor. */
function allowanceFor({ settings }: Context, { isSensitive }: Original): Quota {
  return {
    name: isSensitive ? 'urgent-translation' : 'translation',
    max: settings.TRANSLATOR_DAILY_CHARACTERS,
    windowMs: DAY_MS,
    refusal: msg('You have reached today’s limit for translations.'),
    code: 'daily_limit',
  };
}

async function languageOfWriter(sql: Sql, { writerId }: Original): Promise<Language | null | undefined> {
  return (await sql.selectFrom('users').select('language').where('id', '=', writerId).executeTakeFirst())?.language;
}

async function translateAfresh(
  ctx: Context,
  translator: Translator,
  reader: UserRow,
  original: Original,
  order: Order,
): Promise<KeptTranslation> {
  const characters = Math.max(original.text.length, LEAST_CHARACTERS);
  const spend = (amount: number): Promise<void> =>
    ctx.db.write((tx) => spendQuota(tx, allowanceFor(ctx, original), reader.id, ctx.clock.now(), amount));
  await spend(characters);
  const { text, from } = await translator.translate(order).catch(async (error: unknown) => {
    ctx.log.warn({ err: error }, 'The translator gave no translation');
    // The app tries again by itself, and an outage must not use up the reader's day.
    await spend(-characters);
    throw new Problem(503, 'translator_failed', FAILED);
  });
  const isNeeded = from !== order.to && !readsTheSame(original.text, text);
  const translation = { language: order.to, source: from, text: isNeeded ? text : null };
  if (await ctx.db.write((tx) => original.keep(tx, translation))) return translation;
  throw new Problem(409, 'changed', FAILED);
}

/** Those who ask for the same at once share one call. */
const underWay = new Map<string, Promise<KeptTranslation>>();

function shared(key: string, work: () => Promise<KeptTranslation>): Promise<KeptTranslation> {
  const joined = underWay.get(key);
  // Another reader's spent allowance is no reason to refuse this one.
  if (joined) return joined.catch((error) => (error.code === 'daily_limit' ? work() : Promise.reject(error)));
  const own = work().finally(() => underWay.delete(key));
  underWay.set(key, own);
  return own;
}

function toTranslation(original: Original, { text, source }: KeptTranslation): Translation {
  return text === null
    ? { outcome: 'unneeded' }
    : { outcome: 'translated', text, from: source, original: original.text };
}

export async function translate(ctx: Context, reader: UserRow, original: Original, to: Language): Promise<Translation> {
  const { translator, db } = ctx;
  if (!hasWords(original.text)) return { outcome: 'unneeded' };
  if (!translator || !mayTranslate(translator, original.isSensitive)) return { outcome: 'unavailable' };
  const kept = await original.findKept(db.sql, to);
  if (kept) return toTranslation(original, kept);
  const likelyFrom = await languageOfWriter(db.sql, original);
  const order = { text: original.text, to, likelyFrom, isUrgent: original.isSensitive };
  try {
    const key = `${original.key} ${to} ${original.text}`;
    return toTranslation(original, await shared(key, () => translateAfresh(ctx, translator, reader, original, order)));
  } catch (error) {
    // Two people who use the app in one language need not hear of an outage under every message.
    if (error instanceof Problem && likelyFrom === to) return { outcome: 'unavailable' };
    throw error;
  }
}
