import { adminApi, type QueueDuty } from '../../../contract/admin.ts';
import { notified } from '../../../contract/notifications.ts';
import { dutyChanged } from '../../../contract/staffing.ts';
import { useEvent, useUser } from '../../runtime/context.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';

export function useDuty(): Fetched<QueueDuty[]> {
  const { admin } = useUser();
  const duty = useApi(adminApi.duty, {}, { live: true, enabled: admin });
  useEvent(dutyChanged, () => admin && duty.retry());
  useEvent(notified, () => admin && duty.retry());
  return { ...duty, data: admin ? duty.data?.items : undefined };
}

export function isUncovered({ waiting, staff }: QueueDuty): boolean {
  return waiting > 0 && staff.length === 0;
}
