import { type ReactNode, useEffect, useRef } from 'react';
import { isStaff } from '../../../contract/account.ts';
import { useEngine, useSession, useUser } from '../../runtime/context.ts';
import { createChats } from './on-device/chats.ts';
import { useConversations, useWaitingCount } from './queries.ts';

/** Runs whichever screen is open: the outbox, the badge on the app's icon, and the sound for staff. */
export default function ChatBackground(): ReactNode {
  const { device } = useSession();
  const user = useUser();
  const chats = useEngine(createChats);

  const listed = useConversations().data;
  useEffect(() => {
    if (listed) void chats.followList(listed);
  }, [chats, listed]);

  const count = useWaitingCount();
  const wantsSound = isStaff(user) && user.available;
  const lastCount = useRef(count);
  useEffect(() => {
    const hasGrown = count > lastCount.current;
    lastCount.current = count;
    void device.notifier().then((notifier) => {
      notifier.setBadge(count);
      if (hasGrown && wantsSound) notifier.chime();
    });
  }, [device, count, wantsSound]);
  return null;
}
