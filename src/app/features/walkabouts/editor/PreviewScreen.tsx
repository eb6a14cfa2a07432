import { eyeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useLocation, useParams } from 'react-router-dom';
import { languageOf } from '../../../../contract/language/languages.ts';
import { t } from '../../../../contract/language/words.ts';
import { draftsApi } from '../../../../contract/walkabouts/drafts.ts';
import { useApi } from '../../../runtime/queries.ts';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Walk } from '../Walk.tsx';
import { EDITOR_PATH } from './editing.ts';

export default function PreviewScreen(): ReactNode {
  const { id = '' } = useParams();
  const language = languageOf(new URLSearchParams(useLocation().search).get('language'));
  const fetched = useApi(draftsApi.preview, { params: { id }, query: { language }, timeoutMs: 60_000 });
  const back = `${EDITOR_PATH}/${id}`;
  if (!fetched.data) {
    return (
      <Screen title={t('Preview')} back={back}>
        <Loaded from={fetched}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Walk walk={fetched.data} path={`${back}/preview`} back={back}>
      <Notice icon={eyeOutline}>{t('This is a preview of your draft.')}</Notice>
    </Walk>
  );
}
