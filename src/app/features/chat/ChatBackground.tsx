import type { ReactNode } from 'react';
import { useEngine } from '../../runtime/context.ts';
import { createChats } from './chats.ts';

/** Sends what an earlier run left in the outbox, whichever screen is open. */
export default function ChatBackground(): ReactNode {
  useEngine(createChats);
  return null;
}
