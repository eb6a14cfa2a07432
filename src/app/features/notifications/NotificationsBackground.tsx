import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useLocation } from 'react-router-dom';
import { isStaff } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { notified } from '../../../contract/notifications.ts';
import { useEngine, useEvent, useSession, useUser } from '../../runtime/context.ts';
import { useFollowLink } from '../../runtime/navigation.tsx';
import { useIsShown } from '../../runtime/shown.ts';
import { announce } from '../../ui/feedback/toast.ts';
import { createSubscription } from './subscription.ts';

export default function NotificationsBackground(): ReactNode {
  const { device } = useSession();
  const user = useUser();
  const followLink = useFollowLink();
  const { pathname } = useLocation();
  const isShown = useIsShown();
  useEngine(createSubscription);

  const open = useEffectEvent((path: string) => path !== pathname && followLink(path));
  useEffect(() => {
    const listening = device.notifier().then((notifier) => notifier.onOpen((path) => open(path)));
    return () => void listening.then((stop) => stop());
  }, [device]);

  useEffect(() => {
    if (isShown)
      device
        .notifier()
        .then((notifier) => notifier.dismiss(pathname))
        .catch(() => undefined);
  }, [device, isShown, pathname]);

  useEvent(notified, ({ urgent, title = t('There is news in the app'), path }) => {
    // The screen that it is about announces its own changes.
    if (path !== pathname) announce(title);
    if (urgent && (isStaff(user) || user.admin)) void device.notifier().then((notifier) => notifier.chime());
  });
  return null;
}
