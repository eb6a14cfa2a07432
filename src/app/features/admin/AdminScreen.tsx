import { lockClosedOutline } from 'ionicons/icons';
import type { ComponentProps, ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Empty } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import './admin.css';

/** Empties the moment that its reader stops being an administrator. */
export function AdminScreen({ back = '/admin', ...screen }: ComponentProps<typeof Screen>): ReactNode {
  if (useUser().admin) return <Screen back={back} {...screen} />;
  return (
    <Screen title={t('Administration')} back="/">
      <Empty icon={lockClosedOutline} title={t('For administrators only')}>
        {t('An administrator can give your account access.')}
      </Empty>
    </Screen>
  );
}
