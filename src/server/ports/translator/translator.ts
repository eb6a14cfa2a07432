// untranslated file: for the operator, in `doctor`
import { Semaphore } from 'es-toolkit';
import { spokenLanguageOf } from '../../../contract/language/spoken.ts';
import { readsTheSame, TRANSLATION_DEADLINE_MS } from '../../../contract/translation.ts';
import type { Clock } from '../../clock.ts';
import { withDeadline } from '../../deadline.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';
import { type Order, type Translated, type Translator, type TranslatorAdapter, TranslatorError } from './port.ts';

const AT_ONCE = 4;
/** Chinese into German grows about fivefold. Far beyond that, a model is writing something of its own. */
const longestFor = (original: string): number => 100 + 10 * original.length;
const TRIAL: Order = { text: '¿Dónde está la farmacia más cercana?', to: 'en' };

function tidy(original: string, { text, from }: Translated): Translated {
  // Through UTF-8 and without NUL, so that both databases can store it.
  const clean = Buffer.from(text).toString().replaceAll('\0', '').trim();
  if (!clean || clean.length > longestFor(original)) throw new TranslatorError('its reply was not a translation');
  return { text: clean, from: spokenLanguageOf(from ?? '') ?? null };
}

/** What every provider needs around it: a deadline, turns, and a rest when it asks for one. */
export function createTranslator(
  adapter: TranslatorAdapter,
  { isOwn, clock, deadlineMs = TRANSLATION_DEADLINE_MS }: { isOwn: boolean; clock: Clock; deadlineMs?: number },
): Translator & Provider {
  const turns = new Semaphore(AT_ONCE);
  let rest: { until: number; error: TranslatorError } | undefined;

  async function ask(order: Order, signal: AbortSignal): Promise<Translated> {
    if (rest && clock.now() < rest.until) throw rest.error;
    try {
      return tidy(order.text, await adapter.translate(order, signal));
    } catch (error) {
      if (error instanceof TranslatorError && error.restMs > 0) rest = { until: clock.now() + error.restMs, error };
      throw error;
    }
  }

  async function translate(order: Order): Promise<Translated> {
    if (order.isUrgent) return withDeadline(deadlineMs, (signal) => ask(order, signal));
    const turn = turns.acquire();
    try {
      return await withDeadline(deadlineMs, (signal) => turn.then(() => ask(order, signal)));
    } finally {
      void turn.then(() => turns.release());
    }
  }

  async function tryOut(signal: AbortSignal): Promise<string | undefined> {
    const { text } = await ask(TRIAL, signal);
    if (readsTheSame(TRIAL.text, text)) throw new TranslatorError('it gave the sentence back unchanged');
    return adapter.inspect?.(signal);
  }

  return {
    name: adapter.name,
    isOwn,
    publicSettings: { translator: { isOwn } },
    translate,
    async check() {
      const found = await withDeadline(deadlineMs, tryOut).catch((error: Error) => {
        const reason = error.cause ? `${reasonOf(error.cause)}. Check TRANSLATOR_URL` : error.message;
        throw new SetupError(`Translating a Spanish sentence failed: ${reason}.`);
      });
      const reach = isOwn
        ? 'It is declared your own, so it gets medical and roadside chats too.'
        : 'It gets no medical or roadside chat.';
      return ['A sentence was translated.', found, reach].filter(Boolean).join(' ');
    },
  };
}
