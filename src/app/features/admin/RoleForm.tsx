import { type ReactNode, useState } from 'react';
import { isStaff, type User } from '../../../contract/account.ts';
import { adminApi, type StaffChanges } from '../../../contract/admin.ts';
import { t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { refetch } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { useRegionId } from '../regions/index.ts';
import { type Appointment, RoleFields } from './RoleFields.tsx';

export function RoleForm({ member, onDone }: { member: User; onDone(): void }): ReactNode {
  const session = useSession();
  const isMe = useUser().id === member.id;
  const browsedId = useRegionId();
  const { role, dutyRegionId, admin } = member;
  const [appointment, setAppointment] = useState<Appointment>({
    role,
    admin,
    dutyRegionId: isStaff(member) ? (dutyRegionId ?? browsedId) : null,
  });
  const isMoving = isStaff(member) && (appointment.role !== role || appointment.dutyRegionId !== dutyRegionId);

  const save = useAction(async (body: StaffChanges) => {
    await session.api(adminApi.changeStaff, { params: { id: member.id }, body });
    await refetch(session, adminApi.staff, adminApi.duty, adminApi.auditLog);
    onDone();
  });

  return (
    <>
      <p className="soft">
        <bdi dir="ltr">{member.email}</bdi>
      </p>
      <RoleFields appointment={appointment} onChange={setAppointment} isOwn={isMe} />
      {!isStaff(appointment) && !appointment.admin && (
        <Notice>{t('To come back to the staff, they will need an invitation.')}</Notice>
      )}
      {isMoving && (
        <Notice tone="caution">{t('Their shift ends at once, and their open work goes back to the queue.')}</Notice>
      )}
      <Failure error={save.error} />
      <Button busy={save.isBusy} onClick={() => save.run(appointment)}>
        {t('Save')}
      </Button>
      {member.available && !isMoving && (
        <Button look="quiet" disabled={save.isBusy} onClick={() => save.run({ available: false })}>
          {t('End their shift and return their chats')}
        </Button>
      )}
    </>
  );
}
