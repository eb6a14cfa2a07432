import type { ReactNode } from 'react';
import { isStaff, ROLE_NAMES, type User } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { Switch } from '../../ui/forms/Form.tsx';
import { Select } from '../../ui/forms/Select.tsx';
import { useRegionId, useRegions } from '../regions/index.ts';

export type Appointment = Pick<User, 'role' | 'dutyRegionId' | 'admin'>;

interface RoleFieldsProps {
  appointment: Appointment;
  onChange(appointment: Appointment): void;
  /** Nobody can take their own administration away. */
  isOwn?: boolean;
}

export function RoleFields({ appointment, onChange, isOwn }: RoleFieldsProps): ReactNode {
  const browsedId = useRegionId();
  const regionNames = Object.fromEntries(useRegions().data?.map(({ id, name }) => [id, name]) ?? []);
  function change(changes: Partial<Appointment>): void {
    const next = { ...appointment, ...changes };
    onChange({ ...next, dutyRegionId: isStaff(next) ? (next.dutyRegionId ?? browsedId) : null });
  }
  return (
    <>
      <Select label={t('Role')} options={ROLE_NAMES} value={appointment.role} onChange={(role) => change({ role })} />
      {appointment.dutyRegionId !== null && (
        <Select
          label={t('Duty region')}
          options={regionNames}
          value={appointment.dutyRegionId}
          onChange={(dutyRegionId) => change({ dutyRegionId })}
        />
      )}
      {!isOwn && (
        <Switch
          label={t('Administrator')}
          detail={t('Manages regions and staff, and reads no chats.')}
          checked={appointment.admin}
          onChange={(admin) => change({ admin })}
        />
      )}
    </>
  );
}
