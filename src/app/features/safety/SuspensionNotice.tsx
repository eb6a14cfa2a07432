import { pauseCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { SUSPENSION_NOTE } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { useSupport } from './support.ts';

export function SuspensionNotice(): ReactNode {
  const reason = useUser().suspensionReason;
  const support = useSupport();
  if (reason === null) return null;
  return (
    <Notice tone="caution" icon={pauseCircleOutline}>
      <p>{SUSPENSION_NOTE()}</p>
      <p>
        <strong>{t('Reason:')}</strong> <bdi>{reason}</bdi>
      </p>
      {support && <a href={support.href}>{t('Contact support')}</a>}
    </Notice>
  );
}
