import { currentVoice } from './words.ts';

/** What stands between two sentences. A Japanese or Chinese full stop brings its own space. */
export const sentenceGap = (): string => (/ja|zh/.test(currentVoice().language) ? '' : ' ');

export const joinSentences = (sentences: (string | false | null | undefined)[]): string =>
  sentences.filter(Boolean).join(sentenceGap());
