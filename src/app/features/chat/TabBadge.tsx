import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Count } from '../../ui/Notice.tsx';
import { useConversations, useQueue } from './queries.ts';

export default function TabBadge(): ReactNode {
  const unread = sumBy(useConversations().data ?? [], (conversation) => conversation.unread);
  const waiting = useQueue().data?.length ?? 0;
  return <Count value={unread + waiting} of="waiting for you" />;
}
