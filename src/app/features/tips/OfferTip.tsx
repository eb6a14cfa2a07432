import { bulbOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { v5 as idFrom } from 'uuid';
import type { Message } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { TipText, tipsApi } from '../../../contract/tips.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { refetch, useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import './tips.css';

/** Shorter replies are greetings and small talk. */
const MIN_LENGTH = 20;

function Offer({ message }: { message: Message }): ReactNode {
  const session = useSession();
  const { displayName } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  // One reply makes one tip, and the tip's id does not give the message away.
  const id = idFrom(`${message.conversationId} ${message.id}`, idFrom.URL);
  const isOffered = useApi(tipsApi.list, {}).data?.items.some((tip) => tip.id === id);
  const form = useCheckedForm(TipText, { title: '', body: message.body }, async (text) => {
    const body = { ...text, conversationId: message.conversationId, messageId: message.id };
    await session.api(tipsApi.offer, { params: { id }, body });
    setIsOpen(false);
    showToast(t('Sent to the editors'));
    await refetch(session, tipsApi.list);
  });
  return (
    <>
      <Button
        look="quiet"
        small
        className="tip-offer"
        icon={bulbOutline}
        disabled={isOffered}
        onClick={() => setIsOpen(true)}
      >
        {isOffered ? t('Offered as a tip') : t('Offer as a tip')}
      </Button>
      <Sheet title={t('Offer as a tip')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <p className="soft">
          {t('Once an editor approves it, anyone who asks about this sees it, with its date and the name {name}.', {
            name: displayName,
          })}
        </p>
        <Form form={form}>
          <TextField
            form={form}
            name="title"
            label={t('What it is about')}
            hint={t('In your own words, such as “Metro tickets”')}
          />
          <TextField
            form={form}
            name="body"
            label={t('Tip [a piece of advice]')}
            rows={5}
            hint={t('Take out anything about the traveller.')}
          />
          <Button type="submit" busy={form.isBusy}>
            {t('Send to the editors')}
          </Button>
        </Form>
      </Sheet>
    </>
  );
}

export default function OfferTip({ message }: { message: Message }): ReactNode {
  return useUser().role === 'local_expert' && message.body.length >= MIN_LENGTH && <Offer message={message} />;
}
