import { bulbOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { tipsApi } from '../../../contract/tips.ts';
import { useUser } from '../../runtime/context.ts';
import { useApi } from '../../runtime/queries.ts';
import { Count } from '../../ui/feedback/Notice.tsx';
import { Row } from '../../ui/layout/List.tsx';

export default function TipsRow(): ReactNode {
  const { role } = useUser();
  const tips = useApi(tipsApi.list, {}, { live: true, enabled: role === 'editor' }).data?.items ?? [];
  if (role === 'local_expert')
    return (
      <Row
        icon={bulbOutline}
        title={t('Your tips')}
        detail={t('Replies that you offered to everyone')}
        to="/staff/tips"
      />
    );
  const waiting = tips.filter(({ status }) => status === 'offered').length;
  const count = waiting > 0 && <Count value={waiting} of={t('waiting [after a number of tips]')} />;
  return (
    role === 'editor' && (
      <Row
        icon={bulbOutline}
        title={t('Tips [pieces of advice]')}
        detail={t('Offered by local experts')}
        to="/staff/tips"
        end={count}
      />
    )
  );
}
