import { sumBy } from 'es-toolkit';
import { moonOutline, optionsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Row } from '../../ui/layout/List.tsx';
import { isUncovered, useDuty } from './queries.ts';

export function AdminRow(): ReactNode {
  if (!useUser().admin) return null;
  return (
    <Row
      icon={optionsOutline}
      title={t('Administration')}
      detail={t('Regions, staff and reports [statistics]')}
      to="/admin"
    />
  );
}

export function UncoveredAlert(): ReactNode {
  const waiting = sumBy(useDuty().data?.filter(isUncovered) ?? [], (queue) => queue.waiting);
  if (waiting === 0) return null;
  const action = (
    <Button small look="quiet" to="/admin">
      {t('See where')}
    </Button>
  );
  return (
    <Notice tone="caution" icon={moonOutline} action={action}>
      {t(
        '{count, plural, one {# chat is waiting with nobody on duty.} other {# chats are waiting with nobody on duty.}}',
        { count: waiting },
      )}
    </Notice>
  );
}
