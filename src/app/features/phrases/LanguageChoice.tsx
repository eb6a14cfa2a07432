import { languageOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { displayName } from '../../../contract/language/formats.ts';
import { LANGUAGE_CODES, type Language } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Select } from '../../ui/forms/Select.tsx';
import { useBook } from './books.ts';
import { useLocalLanguage } from './local-language.ts';

/** Says why English is shown, where it is not the local language. */
export function EnglishInstead(): ReactNode {
  const { language, lacking } = useLocalLanguage();
  const { isMissing } = useBook(language);
  if (!lacking && !isMissing) return null;
  const values = { language: displayName('language', lacking ?? language) };
  return (
    <Notice tone="caution" icon={languageOutline}>
      {lacking
        ? t('We have no phrases in {language}, so they are shown in English.', values)
        : t('Phrases in {language} need a connection once. Until then they are shown in English.', values)}
    </Notice>
  );
}

export function LanguageChoice(): ReactNode {
  const { language, choose } = useLocalLanguage();
  const names = Object.fromEntries(LANGUAGE_CODES.map((code) => [code, displayName('language', code)]));
  return (
    <div className="stack">
      <Select
        label={t('Local language')}
        options={names as Record<Language, string>}
        value={language}
        onChange={choose}
      />
      <EnglishInstead />
    </div>
  );
}

export function ModelTranslated(): ReactNode {
  return <p className="soft">{t('Translated by a language model, and not checked by native speakers.')}</p>;
}
