import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { useUser } from '../../runtime/context.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Loaded } from '../../ui/States.tsx';
import { OperatorView } from './OperatorView.tsx';
import { useRequest } from './queries.ts';
import { StatusView } from './StatusView.tsx';

export default function RequestScreen(): ReactNode {
  const { id = '' } = useParams();
  const me = useUser().id;
  const fetched = useRequest(id);
  const request = fetched.data;
  if (request)
    return request.travellerId === me ? <StatusView request={request} /> : <OperatorView request={request} />;
  return (
    <Screen title="Request" back="/">
      <Loaded from={fetched}>{() => null}</Loaded>
    </Screen>
  );
}
