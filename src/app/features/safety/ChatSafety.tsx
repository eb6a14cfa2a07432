import { banOutline, flagOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { DELETED_USER } from '../../../contract/account.ts';
import type { Conversation } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { isQuotedInReports, QUOTED_MESSAGES } from '../../../contract/safety.ts';
import { useUser } from '../../runtime/context.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import BlockSheet from './BlockSheet.tsx';
import ReportSheet from './ReportSheet.tsx';

export default function ChatSafety({ conversation }: { conversation: Conversation }): ReactNode {
  const { travellerId, travellerName, expertId, expertName, category } = conversation;
  const [id, displayName] = useUser().id === travellerId ? [expertId, expertName] : [travellerId, travellerName];
  const [sheet, setSheet] = useState<'menu' | 'report' | 'block'>();
  const onClose = (): void => setSheet(undefined);
  if (!id || !displayName || id === DELETED_USER.id) return null;
  const note = isQuotedInReports(category)
    ? t('The editor sees their last {count, plural, one {# message} other {# messages}}, and none of yours.', {
        count: QUOTED_MESSAGES,
      })
    : t('No message of this chat goes to the editor, so describe what happened.');
  return (
    <>
      <IconButton icon={flagOutline} label={t('Report or block')} onClick={() => setSheet('menu')} />
      <Sheet title={displayName} isOpen={sheet === 'menu'} onClose={onClose}>
        <List>
          <Row icon={flagOutline} tone="caution" title={t('Report this chat')} onClick={() => setSheet('report')} />
          <Row icon={banOutline} tone="plain" title={t('Block this user')} onClick={() => setSheet('block')} />
        </List>
      </Sheet>
      {sheet === 'report' && <ReportSheet about="chat" id={conversation.id} note={note} onClose={onClose} />}
      {sheet === 'block' && <BlockSheet person={{ id, displayName }} onClose={onClose} />}
    </>
  );
}
