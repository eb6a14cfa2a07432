import { add, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { LANGUAGE_CODES } from '../../../contract/language/languages.ts';
import { t } from '../../../contract/language/words.ts';
import { spokenLanguagesApi } from '../../../contract/spoken-languages.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { queryKeyOf, useApi } from '../../runtime/queries.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { SearchBox } from '../../ui/controls/SearchBox.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { findLanguages } from './find-languages.ts';
import { inReadingOrder, nameOfLanguage } from './language-names.ts';

function Choices({ spoken }: { spoken: string[] }): ReactNode {
  const { api, queries } = useSession();
  const [query, setQuery] = useState('');
  const save = useAction(async (languages: string[]) => {
    const saved = await api(spokenLanguagesApi.set, { body: { languages } });
    queries.setQueryData(queryKeyOf(spokenLanguagesApi.get, {}), saved);
    setQuery('');
  });
  const found = query.trim() ? findLanguages(query) : inReadingOrder(LANGUAGE_CODES);

  function toRow(code: string): ReactNode {
    const language = nameOfLanguage(code);
    const isSpoken = spoken.includes(code);
    return (
      <Row
        key={code}
        title={language}
        action={
          <IconButton
            icon={isSpoken ? trashOutline : add}
            label={isSpoken ? t('Remove {language}', { language }) : t('Add {language}', { language })}
            disabled={save.isBusy}
            onClick={() => save.run(isSpoken ? spoken.filter((each) => each !== code) : [...spoken, code])}
          />
        }
      />
    );
  }

  return (
    <>
      <p className="soft">{t('While you are on duty, travellers see these languages before they ask.')}</p>
      <List>{inReadingOrder(spoken).map(toRow)}</List>
      <Failure error={save.error} />
      <Section title={t('Add a language')}>
        <SearchBox label={t('Search all languages')} value={query} onChange={setQuery} />
        <List>{found.filter((code) => !spoken.includes(code)).map(toRow)}</List>
        {found.length === 0 && <p className="soft">{t('No language has that name or code.')}</p>}
      </Section>
    </>
  );
}

export default function LanguagesScreen(): ReactNode {
  return (
    <Screen title={t('Languages I speak')} back="/staff">
      <Loaded from={useApi(spokenLanguagesApi.get, {})}>{({ languages }) => <Choices spoken={languages} />}</Loaded>
    </Screen>
  );
}
