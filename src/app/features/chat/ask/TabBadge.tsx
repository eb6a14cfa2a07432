import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { Count } from '../../../ui/feedback/Notice.tsx';
import { useWaitingCount } from '../queries.ts';

export default function TabBadge(): ReactNode {
  return <Count value={useWaitingCount()} of={t('waiting for you [after a number of messages and requests]')} />;
}
