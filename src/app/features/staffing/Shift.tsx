import { hourglassOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { accountApi, accountChanged } from '../../../contract/account.ts';
import { categoryAnsweredBy, chatApi } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { staffingApi } from '../../../contract/staffing.ts';
import { MINUTE_MS } from '../../../contract/values/time.ts';
import { useAction } from '../../runtime/action.ts';
import { useEvent, useSession, useUser } from '../../runtime/context.ts';
import { useNow } from '../../runtime/now.ts';
import { refetch, useApi, usePages } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Switch } from '../../ui/forms/Form.tsx';
import { Card } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { useHeldRequests } from '../assist/index.ts';
import { useTimes } from '../regions/index.ts';
import { EndShift } from './EndShift.tsx';

const ENDS_SOON_MS = 30 * MINUTE_MS;

function EndsSoon({ endsAt }: { endsAt: string }): ReactNode {
  const session = useSession();
  const renew = useAction(() => session.api(staffingApi.renewShift).then(() => refetch(session, staffingApi.shift)));
  if (Date.parse(endsAt) - useNow(30_000) > ENDS_SOON_MS) return null;
  const action = (
    <Button small look="quiet" busy={renew.isBusy} onClick={renew.run}>
      {t('Stay on [extend a shift]')}
    </Button>
  );
  if (renew.error) return <Failure error={renew.error} action={action} />;
  return (
    <Notice tone="caution" icon={hourglassOutline} action={action}>
      {t('Your shift ends soon.')}
    </Notice>
  );
}

function Availability(): ReactNode {
  const session = useSession();
  const { id, available, dutyRegionId } = useUser();
  const times = useTimes(dutyRegionId ?? undefined);
  const shift = useApi(staffingApi.shift, {}, { live: true });
  const chats = usePages(chatApi.list, {}, { live: true, save: 'private' }).data ?? [];
  const requests = useHeldRequests();
  const hasChats = chats.some(
    ({ status, expertId, travellerId }) =>
      status === 'active' && expertId === id && !requests.some((request) => request.travellerId === travellerId),
  );
  const hasWork = hasChats || requests.length > 0;
  const [wanted, setWanted] = useState(available);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  useEvent(accountChanged, shift.retry);

  async function setAvailable(checked: boolean): Promise<void> {
    setWanted(checked);
    session.updateUser(await session.api(accountApi.updateMe, { body: { available: checked } }));
    void refetch(session, staffingApi.shift, chatApi.list);
  }
  const change = useAction(setAvailable);

  const endsAt = available ? shift.data?.endsAt : undefined;
  const onDuty = endsAt ? t('On duty until {time}.', { time: times.moment(endsAt) }) : t('You are on duty.');
  return (
    <Card>
      <Switch
        label={t('Available')}
        detail={available ? onDuty : t('Switch on to accept from the queue.')}
        checked={change.isBusy ? wanted : available}
        onChange={(checked) => (!checked && hasWork ? setIsAsking(true) : change.run(checked))}
      />
      {endsAt && <EndsSoon endsAt={endsAt} />}
      <Failure error={change.error} />
      <Sheet title={t('End your shift?')} isOpen={isAsking} onClose={close}>
        <EndShift
          hasChats={hasChats}
          requests={requests}
          onEnd={() => setAvailable(false).then(close)}
          onCancel={close}
        />
      </Sheet>
    </Card>
  );
}

export default function Shift(): ReactNode {
  return categoryAnsweredBy(useUser().role) && <Availability />;
}
