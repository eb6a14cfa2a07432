import type { ReactNode } from 'react';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { useUnsent } from '../queries.ts';
import { createChats } from './chats.ts';

/** Before the end of one's part in a chat. */
export function UnsentInChat({ id }: { id: string }): ReactNode {
  const { length } = useUnsent(id);
  if (length === 0) return null;
  return (
    <strong>
      {length === 1
        ? '1 message of yours has not been sent yet, and will not reach this chat. '
        : `${length} messages of yours have not been sent yet, and will not reach this chat. `}
    </strong>
  );
}

export default function UnsentWarning(): ReactNode {
  const { length } = useStore(useEngine(createChats).outbox.unsent);
  if (length === 0) return null;
  return <strong>{length === 1 ? '1 message has' : `${length} messages have`} not been sent and will be lost.</strong>;
}
