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
import type { Translator } from '../../ports/translator/port.ts';

/** A shorter text counts as this, since each one is a call. */
const LEAST_CHARACTERS = 20;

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
  language: Language,
): Promise<KeptTranslation | undefined> {
  const characters = Math.max(original.text.length, LEAST_CHARACTERS);
  const spend = (amount: number): Promise<void> =>
    ctx.db.write((tx) => spendQuota(tx, allowanceFor(ctx, original), reader.id, ctx.clock.now(), amount));
  await spend(characters);
  const likelyFrom = await languageOfWriter(ctx.db.sql, original);
  const order = { text: original.text, to: language, likelyFrom, isUrgent: original.isSensitive };
  const { text, from } = await translator.translate(order).catch(async (error: unknown) => {
    ctx.log.warn({ err: error }, 'The translator gave no translation');
    // The app tries again by itself, and an outage must not use up the reader's day.
    await spend(-characters);
    throw new Problem(503, 'translator_failed', msg('This could not be translated just now.'));
  });
  const isNeeded = from !== language && !readsTheSame(original.text, text);
  const translation = { language, source: from, text: isNeeded ? text : null };
  return (await ctx.db.write((tx) => original.keep(tx, translation))) ? translation : undefined;
}

/** Those who ask for the same at once share one call. */
const underWay = new Map<string, Promise<KeptTranslation | undefined>>();

export async function translate(
  ctx: Context,
  reader: UserRow,
  original: Original,
  language: Language,
): Promise<Translation> {
  const { translator } = ctx;
  if (!hasWords(original.text)) return { outcome: 'unneeded' };
  if (!translator || !mayTranslate(translator, original.isSensitive)) return { outcome: 'unavailable' };
  let found = await original.findKept(ctx.db.sql, language);
  if (!found) {
    const key = `${original.key} ${language} ${original.text}`;
    const shared = underWay.get(key);
    const own = (): Promise<KeptTranslation | undefined> =>
      translateAfresh(ctx, translator, reader, original, language);
    // Another reader's spent allowance is no reason to refuse this one.
    const asking = shared?.catch((error) => (error.code === 'daily_limit' ? own() : Promise.reject(error))) ?? own();
    if (!shared) underWay.set(key, asking);
    found = await asking.finally(() => shared || underWay.delete(key));
  }
  if (!found) throw new Problem(409, 'changed', msg('This could not be translated just now.'));
  if (found.text === null) return { outcome: 'unneeded' };
  return { outcome: 'translated', text: found.text, from: found.source, original: original.text };
}
