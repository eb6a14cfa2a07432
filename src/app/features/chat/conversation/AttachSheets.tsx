import {
  cameraOutline,
  chatbubblesOutline,
  idCardOutline,
  imageOutline,
  locationOutline,
  storefrontOutline,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { ChatCard, Conversation, MessageContent } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { maySendHealthCard } from '../../../../contract/phrases/health-card.ts';
import { useUser } from '../../../runtime/context.ts';
import { Slot } from '../../../runtime/slots.tsx';
import { List, Row } from '../../../ui/layout/List.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { PhrasePicker, SendHealthCard } from '../../phrases/index.ts';
import type { Attachment } from './attachments.ts';

export type AttachSheet = 'menu' | 'cards' | 'phrases' | 'health card';

interface AttachSheetsProps {
  conversation: Conversation;
  open: AttachSheet | undefined;
  setOpen(sheet: AttachSheet | undefined): void;
  onAttach(what: Attachment): void;
  onCard(card: ChatCard): void;
  onSend(content: MessageContent): void;
}

/** The menu behind the composer's +, and the sheets that it leads to. */
export function AttachSheets({ conversation, open, setOpen, onAttach, onCard, onSend }: AttachSheetsProps): ReactNode {
  const me = useUser().id;
  const isExpert = conversation.expertId === me;
  const pickerTitle = isExpert ? t('Recommend a place, guide or walk') : t('Attach a place');
  const close = (): void => setOpen(undefined);

  function closeAnd<Choice>(act: (choice: Choice) => void): (choice: Choice) => void {
    return (choice) => {
      close();
      act(choice);
    };
  }
  const attach = closeAnd(onAttach);

  return (
    <>
      <Sheet title={t('Add to the chat')} isOpen={open === 'menu'} onClose={close}>
        <List>
          <Row icon={storefrontOutline} title={pickerTitle} onClick={() => setOpen('cards')} />
          <Row icon={cameraOutline} title={t('Take a photo')} onClick={() => attach('camera')} />
          <Row icon={imageOutline} title={t('Choose a photo')} onClick={() => attach('gallery')} />
          <Row icon={locationOutline} title={t('Share my location')} onClick={() => attach('location')} />
          <Row icon={chatbubblesOutline} title={t('Phrases')} onClick={() => setOpen('phrases')} />
          {maySendHealthCard(conversation, me) && (
            <Row icon={idCardOutline} tone="good" title={t('Health card')} onClick={() => setOpen('health card')} />
          )}
        </List>
      </Sheet>
      <Sheet title={pickerTitle} isOpen={open === 'cards'} onClose={close}>
        <Slot
          name="private-walks.CardPicker"
          regionId={conversation.regionId}
          placesOnly={!isExpert}
          onPick={closeAnd(onCard)}
        />
      </Sheet>
      <Sheet title={t('Phrases')} isOpen={open === 'phrases'} onClose={close}>
        <PhrasePicker conversation={conversation} onSend={closeAnd(onSend)} />
      </Sheet>
      <Sheet title={t('Health card')} isOpen={open === 'health card'} onClose={close}>
        <SendHealthCard onSend={closeAnd(onSend)} />
      </Sheet>
    </>
  );
}
