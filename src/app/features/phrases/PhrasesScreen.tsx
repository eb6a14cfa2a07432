import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Row } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useBook, useOwnBook } from './books.ts';
import { LanguageChoice, ModelTranslated } from './LanguageChoice.tsx';
import { useLocalLanguage } from './local-language.ts';
import { PhraseFinder } from './PhraseFinder.tsx';

export default function PhrasesScreen(): ReactNode {
  const local = useBook(useLocalLanguage().language);
  const isForeign = useOwnBook().language !== local.language;
  return (
    <Screen title={t('Phrases')} back="/">
      <LanguageChoice />
      <PhraseFinder firstTopic="emergency">
        {(id, wording) => (
          <Row
            key={id}
            title={wording}
            detail={isForeign && <bdi {...local.marks}>{local.book[id]}</bdi>}
            to={`/phrases/${id}`}
          />
        )}
      </PhraseFinder>
      <ModelTranslated />
    </Screen>
  );
}
