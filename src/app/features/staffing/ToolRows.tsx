import { flashOutline, languageOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { categoryAnsweredBy } from '../../../contract/chat.ts';
import { formatList } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { spokenLanguagesApi } from '../../../contract/spoken-languages.ts';
import { useUser } from '../../runtime/context.ts';
import { useApi } from '../../runtime/queries.ts';
import { Row } from '../../ui/layout/List.tsx';
import { inReadingOrder, nameOfLanguage } from './language-names.ts';

export default function ToolRows(): ReactNode {
  const isAnswering = categoryAnsweredBy(useUser().role) !== undefined;
  const { data } = useApi(spokenLanguagesApi.get, {}, { enabled: isAnswering });
  if (!isAnswering) return null;
  const names = formatList(inReadingOrder(data?.languages ?? []).map(nameOfLanguage));
  return (
    <>
      <Row icon={flashOutline} title={t('Saved replies')} detail={t('For what you write often')} to="/saved-replies" />
      <Row
        icon={languageOutline}
        title={t('Languages I speak')}
        detail={names || t('Travellers see them before they ask')}
        to="/spoken-languages"
      />
    </>
  );
}
