import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { OperatorView } from '../operator/OperatorView.tsx';
import { useRequest } from '../queries.ts';
import { StatusView } from './StatusView.tsx';

export default function RequestScreen(): ReactNode {
  const { id = '' } = useParams();
  const me = useUser().id;
  const fetched = useRequest(id);
  const request = fetched.data;
  if (request)
    return request.travellerId === me ? <StatusView request={request} /> : <OperatorView request={request} />;
  return (
    <Screen title={t('Request [a request for help]')} back="/">
      <Loaded from={fetched}>{() => null}</Loaded>
    </Screen>
  );
}
