import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useMatch } from 'react-router-dom';
import { t } from '../../contract/language/words.ts';
import { useIsOnline } from '../runtime/context.ts';
import { PART, withPart } from '../runtime/language/with-part.tsx';
import { Notice } from '../ui/feedback/Notice.tsx';

export function OfflineBanner(): ReactNode {
  // A chat has its own words for it.
  const isChat = useMatch('/chat/:id');
  if (useIsOnline() || isChat) return null;
  return (
    <Notice banner tone="caution" icon={cloudOfflineOutline}>
      {withPart(t('{offline} · showing what is saved', { offline: PART }), <strong>{t('Offline')}</strong>)}
    </Notice>
  );
}
