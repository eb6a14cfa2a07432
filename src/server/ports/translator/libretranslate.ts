// untranslated file: for the operator, in `doctor`
import * as z from 'zod';
import { LANGUAGE_CODES, type Language } from '../../../contract/language/languages.ts';
import { type TranslatorAdapter, TranslatorError } from './port.ts';
import { expectReply, requester } from './request.ts';

/** Out of 100. Below it, as for a word or two, the writer's own language is the better guess. */
const LEAST_CONFIDENCE = 50;
/** Older versions have codes of their own for Brazilian Portuguese and Traditional Chinese. */
const OLD_CODES: Record<string, string> = { pb: 'pt', zt: 'zh-Hant' };

const Installed = z.array(z.object({ code: z.string() }));
const Reply = z.object({
  translatedText: z.string(),
  detectedLanguage: z.object({ language: z.string(), confidence: z.number() }).optional(),
});

/** https://docs.libretranslate.com/api/ */
export function createLibreTranslate(url: string, key: string | undefined): TranslatorAdapter {
  const request = requester(url);
  let installed: string[] = [];

  async function readInstalled(signal: AbortSignal): Promise<void> {
    installed = expectReply(await request('languages', signal), Installed).map(({ code }) => code);
  }

  /** Simplified Chinese is `zh` or `zh-Hans`, by version. */
  const codeOf = (language: Language): string | undefined =>
    installed.find((code) => code === language || code === `${language}-Hans`);

  async function ask(q: string, source: string, target: string, signal: AbortSignal): Promise<z.infer<typeof Reply>> {
    const answer = await request('translate', signal, { q, source, target, format: 'text', api_key: key });
    if (answer.status !== 400) return expectReply(answer, Reply);
    // It may have been upgraded since it listed its languages.
    installed = [];
    throw new TranslatorError('it refused the request. It may need TRANSLATOR_KEY, a language, or a higher char-limit');
  }

  return {
    name: 'LibreTranslate',

    async translate({ text, to, likelyFrom }, signal) {
      if (!codeOf(to)) await readInstalled(signal);
      const [target, likely] = [codeOf(to), likelyFrom && codeOf(likelyFrom)];
      if (!target) throw new TranslatorError(`it has no model for ${to}`);
      const { translatedText, detectedLanguage: detected } = await ask(text, 'auto', target, signal);
      if (!detected) return { text: translatedText, from: null };
      if (!likely || detected.confidence >= LEAST_CONFIDENCE || detected.language === likely)
        return { text: translatedText, from: OLD_CODES[detected.language] ?? detected.language };
      return {
        text: likely === target ? text : (await ask(text, likely, target, signal)).translatedText,
        from: likely,
      };
    },

    async inspect(signal) {
      await readInstalled(signal);
      const missing = LANGUAGE_CODES.filter((language) => !codeOf(language));
      return missing.length > 0 ? `It has no model for ${missing.join(', ')}.` : 'It has all of the app’s languages.';
    },
  };
}
