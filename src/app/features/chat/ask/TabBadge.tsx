import type { ReactNode } from 'react';
import { Count } from '../../../ui/feedback/Notice.tsx';
import { useWaitingCount } from '../queries.ts';

export default function TabBadge(): ReactNode {
  return <Count value={useWaitingCount()} of="waiting for you" />;
}
