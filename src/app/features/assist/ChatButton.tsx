import { chatbubbleEllipsesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { assistApi } from '../../../contract/assist.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Button } from '../../ui/Button.tsx';
import { showToast } from '../../ui/toast.ts';

export function ChatButton({ id, small, children }: { id: string; small?: boolean; children: ReactNode }): ReactNode {
  const { api } = useSession();
  const navigation = useNavigation();
  const open = useAction(() =>
    api(assistApi.chat, { params: { id } }).then(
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
