import { chatbubblesOutline, locationOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { ROLE_NAMES } from '../../../../contract/account.ts';
import { categoryAnsweredBy } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { useUser } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Slot } from '../../../runtime/slots.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { Empty } from '../../../ui/feedback/States.tsx';
import { List, Section } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useIsWide } from '../../../ui/layout/wide.ts';
import { useRegion } from '../../regions/index.ts';
import { ConversationList } from '../ask/ConversationList.tsx';
import { ChatPane } from '../conversation/ChatScreen.tsx';
import { Queue } from './Queue.tsx';
import './staff.css';

export default function StaffScreen(): ReactNode {
  const { role, dutyRegionId } = useUser();
  const navigation = useNavigation();
  const region = useRegion(dutyRegionId ?? '');
  const answersChats = categoryAnsweredBy(role) !== undefined;
  const isSplit = useIsWide() && answersChats;
  const [openId, setOpenId] = useState<string>();
  const open = isSplit ? setOpenId : (id: string): void => navigation.open(`/chat/${id}`);

  const work = (
    <>
      {!dutyRegionId && (
        <Notice tone="caution" icon={locationOutline}>
          {t('You have no duty region yet. Ask an administrator to set one.')}
        </Notice>
      )}
      <Slot name="staffWork" />
      {answersChats && (
        <>
          <Queue onOpen={open} />
          <Section title={t('Your chats')}>
            <ConversationList
              openId={openId}
              onOpen={open}
              whenEmpty={<p className="soft">{t('Chats that you accept are kept here.')}</p>}
            />
          </Section>
        </>
      )}
      <List>
        <Slot name="staffTools" />
      </List>
    </>
  );
  return (
    <Screen
      title={t('Staff')}
      subtitle={[ROLE_NAMES[role](), region?.name].filter(Boolean).join(' · ')}
      fill={isSplit}
      column={isSplit ? 'whole' : 'usual'}
    >
      {isSplit ? (
        <div className="desk">
          <div className="desk-work">{work}</div>
          <div className="desk-chat">
            {openId ? (
              <ChatPane key={openId} id={openId} />
            ) : (
              <Empty icon={chatbubblesOutline} title={t('Accept or open a chat')} />
            )}
          </div>
        </div>
      ) : (
        work
      )}
    </Screen>
  );
}
