import { withTimeout } from 'es-toolkit';
import type { Language } from '../../../contract/language/languages.ts';

/** https://webmachinelearning.github.io/translation-api/ */
interface Model<Options, Instance> {
  availability(options?: Options): Promise<'unavailable' | 'downloadable' | 'downloading' | 'available'>;
  create(options?: Options): Promise<Instance>;
}
type Detector = { detect(text: string): Promise<{ detectedLanguage: string; confidence: number }[]> };
type Pair = { sourceLanguage: string; targetLanguage: string };
type PairTranslator = { translate(text: string): Promise<string> };
type Browser = { LanguageDetector?: Model<never, Detector>; Translator?: Model<Pair, PairTranslator> };

const LEAST_CONFIDENCE = 0.6;
const ASKING_MS = 2000;
const TRANSLATING_MS = 10_000;

export type DeviceResult =
  | { outcome: 'translated'; text: string; from: string }
  | { outcome: 'unneeded' }
  /** `download` works only from a tap. */
  | { outcome: 'downloadable'; download(): Promise<unknown> };

/** Resolves with nothing where the device cannot say. No text leaves the device. */
export type DeviceTranslator = (text: string) => Promise<DeviceResult | undefined>;

export function createDeviceTranslator(to: Language, browser = globalThis as Browser): DeviceTranslator | undefined {
  const { LanguageDetector, Translator } = browser;
  if (!LanguageDetector || !Translator) return undefined;
  let detector: Detector | undefined;
  const translators = new Map<string, PairTranslator>();

  const detect = async (text: string): Promise<string | undefined> => {
    if (!detector && (await LanguageDetector.availability()) === 'available')
      detector = await LanguageDetector.create();
    const [best] = (await detector?.detect(text)) ?? [];
    return best && best.confidence >= LEAST_CONFIDENCE ? best.detectedLanguage : undefined;
  };

  const translate: DeviceTranslator = async (text) => {
    const from = await withTimeout(() => detect(text), ASKING_MS);
    if (!from || from === 'und') return undefined;
    if (from.split('-')[0] === to) return { outcome: 'unneeded' };
    const pair = { sourceLanguage: from, targetLanguage: to };
    const open = async (): Promise<PairTranslator> => {
      const translator = translators.get(from) ?? (await Translator.create(pair));
      translators.set(from, translator);
      return translator;
    };
    const state = translators.has(from)
      ? 'available'
      : await withTimeout(() => Translator.availability(pair), ASKING_MS);
    if (state === 'unavailable') return undefined;
    if (state !== 'available') return { outcome: 'downloadable', download: open };
    const translated = await withTimeout(async () => (await open()).translate(text), TRANSLATING_MS);
    return translated.trim() ? { outcome: 'translated', text: translated, from } : undefined;
  };

  return (text) => translate(text).catch(() => undefined);
}
