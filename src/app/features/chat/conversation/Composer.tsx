import { throttle } from 'es-toolkit';
import { add, arrowUp, close, locationOutline, storefrontOutline } from 'ionicons/icons';
import { type FormEvent, type KeyboardEvent, type ReactNode, useMemo, useRef, useState } from 'react';
import {
  type Conversation,
  MAX_MESSAGE_LENGTH,
  type MessageContent,
  TYPING_INTERVAL_MS,
} from '../../../../contract/chat.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { fitsLength, hasVisibleText } from '../../../../contract/values/text.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine, useSession, useUser } from '../../../runtime/context.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { IconButton } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { createChats } from '../on-device/chats.ts';
import { createDrafts, type Question } from '../on-device/drafts.ts';
import { useChatDraft } from '../queries.ts';
import { ExpertTools } from '../staff/ExpertTools.tsx';
import { type AttachSheet, AttachSheets } from './AttachSheets.tsx';
import { useAttach } from './attachments.ts';

const TOO_LONG = msg('A message holds at most {max, number} characters.', { max: MAX_MESSAGE_LENGTH });

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const conversationId = conversation.id;
  const isExpert = conversation.expertId === useUser().id;
  const { live } = useSession();
  const { outbox } = useEngine(createChats);
  const drafts = useEngine(createDrafts);
  const { text, place, card } = useChatDraft(conversationId);
  const change = (changes: Partial<Question>): void => drafts.change(conversationId, changes);
  const [sheet, setSheet] = useState<AttachSheet>();
  const box = useRef<HTMLTextAreaElement>(null);
  const body = hasVisibleText(text) ? text.trim().toWellFormed() : '';
  const isTooLong = !fitsLength(body, MAX_MESSAGE_LENGTH);
  const canSend = (body !== '' || card !== undefined) && !isTooLong;

  const signalTyping = useMemo(
    () => throttle(() => live.signalTyping(conversationId), TYPING_INTERVAL_MS, { edges: ['leading'] }),
    [live, conversationId],
  );

  const send = useAction(async () => {
    change({ text: '', card: undefined });
    // An expert's words are the card's note. A traveller's stay a text, which the queue shows as their question.
    const contents: MessageContent[] = [];
    if (body && !(card && isExpert)) contents.push({ kind: 'text', body });
    if (card) contents.push({ kind: 'card', body: isExpert ? body : '', card });
    try {
      for (const content of contents) await outbox.add(conversationId, { content });
    } catch (error) {
      change({ text, card });
      throw error;
    }
    if (!place) return;
    await outbox.add(conversationId, {
      content: { kind: 'location', body: place.name, lat: place.lat, lon: place.lon },
    });
    change({ place: undefined });
  });
  const attach = useAttach(conversationId);
  const sendReady = useAction((content: MessageContent) => outbox.add(conversationId, { content }));

  function submit(event: FormEvent): void {
    event.preventDefault();
    if (canSend) send.run();
    box.current?.focus();
  }

  function sendOnEnter(event: KeyboardEvent): void {
    const hasKeyboard = matchMedia('(pointer: fine)').matches;
    // In Japanese and Chinese, Enter also picks a word from the keyboard's suggestions.
    if (event.nativeEvent.isComposing) return;
    if (hasKeyboard && event.key === 'Enter' && !event.shiftKey) submit(event);
  }

  return (
    <div className="chat-bottom">
      <Failure error={isTooLong ? TOO_LONG() : (send.error ?? attach.error ?? sendReady.error)} />
      {place && (
        <Notice
          icon={locationOutline}
          action={
            <IconButton icon={close} label={t('Leave out the place')} onClick={() => change({ place: undefined })} />
          }
        >
          {t('With the place: {name}', { name: place.name })}
        </Notice>
      )}
      {card && (
        <Notice
          icon={storefrontOutline}
          action={
            <IconButton icon={close} label={t('Leave out the card')} onClick={() => change({ card: undefined })} />
          }
        >
          {withPart(t('Attached: {title}', { title: PART }), <bdi>{card.title}</bdi>)}
        </Notice>
      )}
      <form className="composer" onSubmit={submit}>
        <IconButton icon={add} label={t('Attach')} busy={attach.isBusy} onClick={() => setSheet('menu')} />
        {isExpert && (
          <ExpertTools conversation={conversation} insert={(reply) => change({ text: `${body} ${reply}`.trim() })} />
        )}
        <textarea
          ref={box}
          className="input"
          rows={1}
          dir={text ? 'auto' : undefined}
          aria-label={t('Message')}
          aria-invalid={isTooLong}
          placeholder={card && isExpert ? t('Add a note') : t('Write a message')}
          value={text}
          onKeyDown={sendOnEnter}
          onChange={(event) => {
            change({ text: event.target.value });
            signalTyping();
          }}
        />
        <IconButton look="main" type="submit" icon={arrowUp} label={t('Send')} disabled={!canSend} />
      </form>
      <AttachSheets
        conversation={conversation}
        open={sheet}
        setOpen={setSheet}
        onAttach={attach.run}
        onCard={(picked) => change({ card: picked })}
        onSend={sendReady.run}
      />
    </div>
  );
}
