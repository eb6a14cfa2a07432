import { type ReactNode, useState } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { Switch } from '../../ui/Form.tsx';
import { Card } from '../../ui/List.tsx';
import { Failure } from '../../ui/Notice.tsx';

export function Availability(): ReactNode {
  const { api, updateUser } = useSession();
  const { available } = useUser();
  const [wanted, setWanted] = useState(available);
  const change = useAction(async (checked: boolean) => {
    setWanted(checked);
    updateUser(await api(accountApi.updateMe, { body: { available: checked } }));
  });
  const detail = available ? 'You are on duty.' : 'Switch on to accept from the queue.';
  return (
    <Card>
      <Switch label="Available" detail={detail} checked={change.isBusy ? wanted : available} onChange={change.run} />
      <Failure error={change.error} />
    </Card>
  );
}
