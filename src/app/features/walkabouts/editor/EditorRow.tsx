import { footstepsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { Row } from '../../../ui/layout/List.tsx';
import { EDITOR_PATH } from './editing.ts';

export default function EditorRow(): ReactNode {
  return (
    useUser().role === 'editor' && (
      <Row icon={footstepsOutline} title={t('Walkabouts')} detail={t('Stops, routes and audio')} to={EDITOR_PATH} />
    )
  );
}
