import { type ReactNode, useEffect, useRef } from 'react';
import { useEngine, useStore, useUser } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { useOwnRequests } from '../own-requests.ts';
import { useLiveRequestOf } from '../queries.ts';
import LiveRequest from '../status/LiveRequest.tsx';
import { RequestForm } from './RequestForm.tsx';
import { createSending } from './sending.ts';

export default function FormOrRequest(): ReactNode {
  const navigation = useNavigation();
  const me = useUser().id;
  const { draft, confirmedId } = useStore(useEngine(createSending).state);
  const lastOwn = useOwnRequests().data?.find(({ travellerId }) => travellerId === me);
  const live = useLiveRequestOf(me);

  const shownId = useRef(confirmedId);
  useEffect(() => {
    if (confirmedId !== shownId.current) navigation.replace(`/assist/${confirmedId}`);
    shownId.current = confirmedId;
  }, [navigation, confirmedId]);

  if (live && live.id !== draft?.sentAs) return <LiveRequest />;
  if (!draft) return null;
  return <RequestForm key={confirmedId} draft={{ ...draft, phone: draft.phone || (lastOwn?.phone ?? '') }} />;
}
