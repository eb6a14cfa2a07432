import { compileMessage } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';
import { compileCatalogue } from '../../scripts/languages/catalogues.ts';
import { joinSentences } from '../../src/contract/language/sentences.ts';
import { createVoice, inVoice } from '../../src/contract/language/words.ts';
import { describeDuration } from '../../src/contract/staffing.ts';

const voices = {};
for (const language of ['en', 'ar', 'ja', 'zh'] as const) {
  voices[language] = createVoice(language, language === 'en' ? {} : await compileCatalogue(language));
  voices[language].i18n.setMessagesCompiler(compileMessage);
}

test('sentences are joined by a space, except in Japanese and Chinese', () => {
  const joined = (language) => inVoice(voices[language], () => joinSentences(['A', false, 'B']));
  expect(['en', 'ar', 'ja', 'zh'].map(joined)).toEqual(['A B', 'A B', 'AB', 'AB']);
});

test('a wait is told in the reader’s language', () => {
  const waits = (language) => inVoice(voices[language], () => [20_000, 240_000, 10_800_000].map(describeDuration));
  expect(waits('en')).toEqual(['under a minute', '4 min', '3 h']);
  expect(waits('ja')).toEqual(['1分未満', '4分', '3時間']);
});
