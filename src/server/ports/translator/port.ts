import type { Language } from '../../../contract/language/languages.ts';

export interface Order {
  text: string;
  to: Language;
  /** The language of its writer's app, for a text that is too short to tell by. */
  likelyFrom?: Language | null;
  /** It goes ahead of those that are waiting their turn. */
  isUrgent?: boolean;
}

export interface Translated {
  text: string;
  from: string | null;
}

export interface Translator {
  /** The operator has declared that they run it themselves. */
  isOwn: boolean;
  /** Fails by its deadline at the latest. */
  translate(order: Order): Promise<Translated>;
}

/** What differs from one provider to the next. */
export interface TranslatorAdapter {
  name: string;
  translate(order: Order, signal: AbortSignal): Promise<Translated>;
  /** What else the operator should know. It throws if something needs fixing. */
  inspect?(signal: AbortSignal): Promise<string>;
}

/** Its message is for the operator, and never quotes the provider, whose complaint may quote the text. */
export class TranslatorError extends Error {
  override name = 'TranslatorError';
  /** How long the provider is to be left alone. */
  readonly restMs: number;

  constructor(message: string, restMs = 0) {
    super(message);
    this.restMs = restMs;
  }
}
