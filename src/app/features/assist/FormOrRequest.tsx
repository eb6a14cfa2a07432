import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useUser } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { DRAFT_KEY, Draft, NO_DRAFT, withoutIncident } from './draft.ts';
import LiveRequest from './LiveRequest.tsx';
import { useLiveRequestOf, useOwnRequests } from './queries.ts';
import { RequestForm } from './RequestForm.tsx';

export default function FormOrRequest(): ReactNode {
  const navigation = useNavigation();
  const [draft, setDraft] = useDraft(DRAFT_KEY, Draft, NO_DRAFT);
  const requests = useOwnRequests().data;
  const live = useLiveRequestOf(useUser().id);
  const confirmedId = useRef<string>(undefined);

  function confirm(id: string): void {
    if (!draft || confirmedId.current === id) return;
    confirmedId.current = id;
    setDraft(withoutIncident(draft));
    navigation.replace(`/assist/${id}`);
  }

  // A request whose reply was lost turns up in the list.
  const arrivedId = requests?.find(({ id }) => id === draft?.sentAs)?.id;
  const onArrived = useEffectEvent(confirm);
  useEffect(() => void (arrivedId && onArrived(arrivedId)), [arrivedId]);

  if (live) return <LiveRequest />;
  if (!draft) return null;
  const phone = draft.phone || (requests?.[0]?.phone ?? '');
  return <RequestForm key={confirmedId.current} draft={{ ...draft, phone }} onDraft={setDraft} onConfirmed={confirm} />;
}
