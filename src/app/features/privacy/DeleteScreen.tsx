import { checkmarkCircleOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Empty } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { DeleteForm } from './DeleteForm.tsx';

/** The page that app stores link to, for people who no longer have the app. */
export default function DeleteScreen(): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  return (
    <Screen title={t('Delete your account')} subtitle={t('Travel Assistant')} back="/">
      {isDeleted ? (
        <Empty icon={checkmarkCircleOutline} title={t('Your account is gone')}>
          {t('You are signed out on every device, and your data is being erased.')}
        </Empty>
      ) : (
        <DeleteForm onDeleted={() => setIsDeleted(true)} />
      )}
    </Screen>
  );
}
