import { languageOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { displayName } from '../../../contract/language/formats.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { currentVoice, t } from '../../../contract/language/words.ts';
import { Notice } from './Notice.tsx';

/** The name of the language that something is in, unless that is the reader's. */
export function foreignLanguage(language: Language | undefined, readers = currentVoice().language): string | undefined {
  return language && language !== readers ? displayName('language', language) : undefined;
}

interface OtherLanguageProps {
  text?: Language;
  audio?: Language;
  /** What the reader expects, if not the language of the app. */
  readers?: Language;
}

/** Says that a text, or else only its audio, is not in the reader's language. */
export function OtherLanguage({ text, audio, readers }: OtherLanguageProps): ReactNode {
  const ofText = foreignLanguage(text, readers);
  const language = ofText ?? foreignLanguage(audio, readers);
  if (!language) return null;
  return (
    <Notice tone="plain" icon={languageOutline} role="note">
      {ofText ? t('This is in {language}.', { language }) : t('The audio is in {language}.', { language })}
    </Notice>
  );
}
