import { flashOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { categoryAnsweredBy } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Row } from '../../ui/layout/List.tsx';

export default function SavedRepliesRow(): ReactNode {
  if (!categoryAnsweredBy(useUser().role)) return null;
  return (
    <Row icon={flashOutline} title={t('Saved replies')} detail={t('For what you write often')} to="/saved-replies" />
  );
}
