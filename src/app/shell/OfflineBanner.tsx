import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useMatch } from 'react-router-dom';
import { useIsOnline } from '../runtime/context.ts';
import { Notice } from '../ui/feedback/Notice.tsx';

export function OfflineBanner(): ReactNode {
  // A chat has its own words for it.
  const isChat = useMatch('/chat/:id');
  if (useIsOnline() || isChat) return null;
  return (
    <Notice banner tone="caution" icon={cloudOfflineOutline}>
      <strong>Offline</strong> · showing what is saved
    </Notice>
  );
}
