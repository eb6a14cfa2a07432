import { languageOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { displayName } from '../../../contract/language/formats.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { Notice } from './Notice.tsx';

/** For a list: the name of the language that something is in, unless that is the reader's. */
export function foreignLanguage(language: Language | undefined): string | undefined {
  return language && language !== currentVoice().language ? displayName('language', language) : undefined;
}

/** Says that a text, or else only its audio, is not in the reader's language. */
export function OtherLanguage({ text, audio }: { text?: Language; audio?: Language }): ReactNode {
  const language = foreignLanguage(text) ?? foreignLanguage(audio);
  if (!language) return null;
  return (
    <Notice tone="plain" icon={languageOutline} role="note">
      {foreignLanguage(text)
        ? t('This is in {language}.', { language })
        : t('The audio is in {language}.', { language })}
    </Notice>
  );
}
