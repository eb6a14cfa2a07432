import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { escalationApi } from '../../../contract/assist/escalation.ts';
import type { assistApi } from '../../../contract/assist.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';

interface ChatButtonProps {
  /** Gives the chat that goes with the record `id`. */
  of: typeof assistApi.chat | typeof escalationApi.chat;
  id: string;
  small?: boolean;
  children: ReactNode;
}

export function ChatButton({ of, id, small, children }: ChatButtonProps): ReactNode {
  const { api } = useSession();
  const navigation = useNavigation();
  const open = useAction(() =>
    api(of, { params: { id } }).then(
      (conversation) => navigation.open(`/chat/${conversation.id}`),
      (error: unknown) => showToast(messageOf(error)),
    ),
  );
  return (
    <Button
      look={small ? 'outline' : 'main'}
      small={small}
      icon={chatbubbleEllipsesOutline}
      busy={open.isBusy}
      onClick={open.run}
    >
      {children}
    </Button>
  );
}
