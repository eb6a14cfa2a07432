import { locationOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { type Conversation, chatApi } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import type { Region } from '../../../../contract/regions.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useSession, useUser } from '../../../runtime/context.ts';
import { messageOf } from '../../../runtime/errors.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { useRegion } from '../../regions/index.ts';
import { createChats } from '../on-device/chats.ts';
import { UnsentInChat } from '../on-device/UnsentWarning.tsx';

/** The region of a traveller's own chat, if they have chosen another since. */
export function useOtherRegion(conversation: Conversation | undefined): Region | undefined {
  const { id, regionId } = useUser();
  const region = useRegion(conversation?.regionId);
  return conversation?.travellerId === id && conversation.regionId !== regionId ? region : undefined;
}

export function OtherRegion({ conversation }: { conversation: Conversation }): ReactNode {
  const { api } = useSession();
  const chats = useEngine(createChats);
  const navigation = useNavigation();
  const [there, here] = [useOtherRegion(conversation), useRegion()];
  const [isAsking, setIsAsking] = useState(false);
  const { id, status, category } = conversation;
  // One that is still waiting moves to the new region's queue with all that it holds.
  const move = useAction(() => chats.start(category));
  async function startAnew(): Promise<void> {
    const closed = chats.receive(await api(chatApi.close, { params: { id } }));
    try {
      navigation.replace(`/chat/${(await chats.continueAnew(closed)).id}`);
    } catch (error) {
      // The sheet that would show this went when the chat closed.
      showToast(t('The new chat was not started. {reason}', { reason: messageOf(error) }));
    }
  }
  if (!there || !here || status === 'closed') return null;

  // A roadside chat may go with a request, which belongs to where the traveller is and not to what they browse.
  const action = category !== 'roadside' && (
    <Button small look="quiet" busy={move.isBusy} onClick={status === 'queued' ? move.run : () => setIsAsking(true)}>
      {t('Ask in {region}', { region: here.name })}
    </Button>
  );
  return (
    <>
      <Notice banner tone="caution" icon={locationOutline} action={action}>
        {t('This chat is with the team in {chatRegion}, not {currentRegion}.', {
          chatRegion: there.name,
          currentRegion: here.name,
        })}
      </Notice>
      <Failure error={move.error} />
      <Confirm
        title={t('Ask in {region} instead?', { region: here.name })}
        action={t('Close it and start a new chat')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={startAnew}
      >
        <UnsentInChat id={id} />
        {t('This chat in {region} will be closed. Its messages stay readable.', { region: there.name })}
      </Confirm>
    </>
  );
}
