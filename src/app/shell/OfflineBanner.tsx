import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useIsOnline } from '../runtime/context.ts';
import { Notice } from '../ui/Notice.tsx';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Notice banner tone="caution" icon={cloudOfflineOutline}>
      <strong>Offline</strong> · showing what is saved
    </Notice>
  );
}
