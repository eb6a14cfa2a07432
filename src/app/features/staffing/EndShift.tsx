import { type ReactNode, useState } from 'react';
import { type AssistRequest, assistApi } from '../../../contract/assist.ts';
import { t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Select } from '../../ui/forms/Select.tsx';

const KEEP = 'keep';
const QUEUE = 'queue';

interface EndShiftProps {
  hasChats: boolean;
  requests: AssistRequest[];
  onEnd(): Promise<void>;
  onCancel(): void;
}

/** Chats go back by themselves. A request does not, since its operator may be driving there. */
export function EndShift({ hasChats, requests, onEnd, onCancel }: EndShiftProps): ReactNode {
  const { api } = useSession();
  const hasRequests = requests.length > 0;
  const colleagues = useApi(assistApi.colleagues, {}, { live: true, enabled: hasRequests }).data?.items ?? [];
  const [to, setTo] = useState(KEEP);
  const options = {
    [KEEP]: t('Keep them and see them through'),
    ...Object.fromEntries(
      colleagues.map(({ id, displayName }) => [id, t('Hand over to {name}', { name: displayName })]),
    ),
    [QUEUE]: t('Return them to the queue'),
  };
  const end = useAction(async () => {
    for (const { id } of to === KEEP ? [] : requests) {
      const params = { id };
      await (to === QUEUE
        ? api(assistApi.handBack, { params })
        : api(assistApi.handOver, { params, body: { operatorId: to } }));
    }
    await onEnd();
  });
  return (
    <>
      {hasRequests && (
        <>
          <p>
            {t(
              '{count, plural, one {You still have a request. It stays with you, with its chat, unless you pass it on.} other {You still have # requests. They stay with you, with their chats, unless you pass them on.}}',
              { count: requests.length },
            )}
          </p>
          <Select<string> label={t('Your requests')} options={options} value={to} onChange={setTo} />
        </>
      )}
      {hasChats && (
        <p>
          {hasRequests
            ? t('Your other open chats go back to the head of the queue.')
            : t('Your open chats go back to the head of the queue. Close the finished ones first.')}
        </p>
      )}
      <Failure error={end.error} />
      <Button busy={end.isBusy} onClick={end.run}>
        {t('End shift')}
      </Button>
      <Button look="quiet" onClick={onCancel}>
        {t('Cancel')}
      </Button>
    </>
  );
}
