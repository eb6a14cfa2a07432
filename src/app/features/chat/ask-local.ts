import { type Action, useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import type { Question } from './drafts.ts';
import { openChat } from './open-chat.ts';

/** Opens the traveller's local-advice chat with a question ready to send. Nothing is sent for them. */
export function useAskLocal(): Action<[Question]> {
  const session = useSession();
  const navigation = useNavigation();
  return useAction(async (question: Question) => {
    const id = await openChat(session, 'local');
    const { createDrafts } = await import('./drafts.ts');
    await session.engine(createDrafts).add(id, question);
    navigation.open(`/chat/${id}`);
  });
}
