import * as z from 'zod';
import type { ChatCard } from '../../../contract/chat.ts';
import { Position } from '../../../contract/geo.ts';
import { type Action, useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { createStore, type WritableStore } from '../../runtime/store.ts';

export const NamedPlace = Position.extend({ name: z.string() });

export interface Question {
  text: string;
  place?: z.infer<typeof NamedPlace>;
  card?: ChatCard;
}

/** A question on its way to a chat's text box, which may be mounted already. */
export function createHandOver(): WritableStore<(Question & { conversationId: string }) | undefined> {
  return createStore<(Question & { conversationId: string }) | undefined>(undefined);
}

/** Opens the traveller's local-advice chat with a question ready to send. Nothing is sent for them. */
export function useAskLocal(): Action<[Question]> {
  const session = useSession();
  const navigation = useNavigation();
  return useAction(async (question: Question) => {
    const { openChat } = await import('./open-chat.ts');
    const conversationId = await openChat(session, 'local');
    session.engine(createHandOver).set({ ...question, conversationId });
    navigation.open(`/chat/${conversationId}`);
  });
}
