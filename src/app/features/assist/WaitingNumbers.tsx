import type { ReactNode } from 'react';
import { type Conversation, WAITING_NOTICE_MS } from '../../../contract/chat.ts';
import { useNow } from '../../runtime/now.ts';
import { EmergencyNumbers } from '../emergency/index.ts';

/** The number that the waiting notice speaks of. A roadside chat has it at its top already. */
export default function WaitingNumbers({
  conversation: { category, createdAt },
}: {
  conversation: Conversation;
}): ReactNode {
  const isOverdue = useNow(1000) - Date.parse(createdAt) >= WAITING_NOTICE_MS;
  return (category === 'medical' || (category === 'local' && isOverdue)) && <EmergencyNumbers />;
}
