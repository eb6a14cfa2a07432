import { pencilOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { useSavedReplies } from './queries.ts';
import './staffing.css';

export default function ReplyPicker({ insert }: { insert(text: string): void }): ReactNode {
  const { data: replies, error } = useSavedReplies();
  return (
    <>
      <h3>{t('Saved replies')}</h3>
      <Failure error={!replies && error} />
      <List>
        {replies?.map(({ id, text }) => (
          <Row key={id} title={<span className="saved-reply">{text}</span>} onClick={() => insert(text)} />
        ))}
        <Row
          icon={pencilOutline}
          tone="plain"
          title={replies?.length ? t('Edit saved replies') : t('Add a saved reply')}
          to="/saved-replies"
        />
      </List>
    </>
  );
}
