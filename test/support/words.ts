import { compileMessage } from '@lingui/message-utils/compileMessage';
import { compileCatalogue } from '../../scripts/languages/catalogues.ts';
import { LANGUAGE_CODES } from '../../src/contract/language/languages.ts';
import { createVoice, inVoice, t } from '../../src/contract/language/words.ts';

const voices = {};
for (const language of LANGUAGE_CODES) {
  voices[language] = createVoice(language, language === 'en' ? {} : await compileCatalogue(language));
  voices[language].i18n.setMessagesCompiler(compileMessage);
}

/** What a screen in this language shows for a message. */
export const wordsOf =
  (language) =>
  (id, values = undefined) =>
    inVoice(voices[language], () => t(id, values));
