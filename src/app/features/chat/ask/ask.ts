import { useRef, useState } from 'react';
import type { ChatCategory } from '../../../../contract/chat.ts';
import { isTemporary } from '../../../../contract/client.ts';
import { t } from '../../../../contract/language/words.ts';
import { type Action, useAction } from '../../../runtime/action.ts';
import { useSession } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { openChat } from './open-chat.ts';

/** Ask's three buttons. On a slow link a repeated tap does nothing, and a tap on another button wins. */
export function useAsk(): Action<[ChatCategory]> & { opening: ChatCategory | undefined } {
  const session = useSession();
  const navigation = useNavigation();
  const wanted = useRef<ChatCategory>(undefined);
  const [opening, setOpening] = useState<ChatCategory>();

  function want(category: ChatCategory | undefined): void {
    wanted.current = category;
    setOpening(category);
  }

  const ask = useAction(async (category: ChatCategory) => {
    want(category);
    try {
      const id = await openChat(session, category);
      if (wanted.current === category) navigation.open(`/chat/${id}`);
    } catch (error) {
      if (wanted.current !== category) return;
      if (category === 'local' || !isTemporary(error)) throw error;
      // The number and the coordinates need no server.
      showToast(t('The chat can’t be reached. In an emergency, call.'));
      navigation.open('/emergency');
    } finally {
      if (wanted.current === category) want(undefined);
    }
  });
  return { ...ask, opening, run: (category) => (wanted.current === category ? undefined : ask.run(category)) };
}
