import type { ChatCategory } from '../../../../contract/chat.ts';
import { type Action, useAction } from '../../../runtime/action.ts';
import { useSession } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import type { Question } from '../on-device/drafts.ts';
import { openChat } from './open-chat.ts';

/** Opens the traveller's chat of that category with a question ready to send. Nothing is sent for them. */
export function useAskExpert(category: ChatCategory): Action<[Question]> {
  const session = useSession();
  const navigation = useNavigation();
  return useAction(async (question: Question) => {
    const id = await openChat(session, category);
    const { createDrafts } = await import('../on-device/drafts.ts');
    await session.engine(createDrafts).add(id, question);
    navigation.open(`/chat/${id}`);
  });
}

export function useAskLocal(): Action<[Question]> {
  return useAskExpert('local');
}
