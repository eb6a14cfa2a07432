import type { Language } from '../../../contract/language/languages.ts';

export interface KeptTranslation {
  language: Language;
  /** The original's language, where the translator named it. */
  source: string | null;
  /** Null when the original needs no translating into this language. */
  text: string | null;
}

export interface TranslationTables {
  messageTranslations: KeptTranslation & { conversationId: string; seq: number };
  postTranslations: KeptTranslation & { postId: string };
}
