import type { ReactNode } from 'react';
import { useEngine, useStore } from '../../runtime/context.ts';
import { createChats } from './chats.ts';

export default function UnsentWarning(): ReactNode {
  const { length } = useStore(useEngine(createChats).outbox.unsent);
  if (length === 0) return null;
  return <strong>{length === 1 ? '1 message has' : `${length} messages have`} not been sent and will be lost.</strong>;
}
