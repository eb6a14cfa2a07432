import type { ReactNode } from 'react';
import { categoryAnsweredBy } from '../../../contract/chat.ts';
import { useUser } from '../../runtime/context.ts';

export default function OnDutyWarning(): ReactNode {
  const { available, role } = useUser();
  if (!available || !categoryAnsweredBy(role)) return null;
  return <strong> Travellers will still see you as on duty. If you are leaving, switch off “Available” first.</strong>;
}
