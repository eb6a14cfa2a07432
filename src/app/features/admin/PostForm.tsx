import { type ReactNode, useState } from 'react';
import { isStaff, ROLE_NAMES, type User } from '../../../contract/account.ts';
import { adminApi, type StaffChanges } from '../../../contract/admin.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { refetch } from '../../runtime/queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Switch } from '../../ui/Form.tsx';
import { Failure, Notice } from '../../ui/Notice.tsx';
import { Select } from '../../ui/Select.tsx';
import { useRegionId, useRegions } from '../regions/index.ts';

export function PostForm({ member, onDone }: { member: User; onDone(): void }): ReactNode {
  const session = useSession();
  const isMe = useUser().id === member.id;
  const browsedId = useRegionId();
  const regionNames = Object.fromEntries(useRegions().data?.map(({ id, name }) => [id, name]) ?? []);
  const [role, setRole] = useState(member.role);
  const [regionId, setRegionId] = useState(member.dutyRegionId ?? browsedId);
  const [admin, setAdmin] = useState(member.admin);
  const dutyRegionId = isStaff({ role }) ? regionId : null;
  const isMoving = isStaff(member) && (role !== member.role || dutyRegionId !== member.dutyRegionId);

  const save = useAction(async (body: StaffChanges) => {
    await session.api(adminApi.changeStaff, { params: { id: member.id }, body });
    await refetch(session, adminApi.staff, adminApi.duty, adminApi.auditLog);
    onDone();
  });

  return (
    <>
      <p className="soft">{member.email}</p>
      <Select label="Role" options={ROLE_NAMES} value={role} onChange={setRole} />
      {dutyRegionId !== null && (
        <Select label="Duty region" options={regionNames} value={regionId} onChange={setRegionId} />
      )}
      {!isMe && (
        <Switch
          label="Administrator"
          detail="Manages regions and staff, and reads no chats."
          checked={admin}
          onChange={setAdmin}
        />
      )}
      {isMoving && (
        <Notice tone="caution">Their shift ends at once, and their open work goes back to the queue.</Notice>
      )}
      <Failure error={save.error} />
      <Button busy={save.isBusy} onClick={() => save.run({ role, dutyRegionId, admin })}>
        Save
      </Button>
      {member.available && !isMoving && (
        <Button look="quiet" disabled={save.isBusy} onClick={() => save.run({ available: false })}>
          End their shift and return their chats
        </Button>
      )}
    </>
  );
}
