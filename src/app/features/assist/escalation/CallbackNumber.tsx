import { type ReactNode, useState } from 'react';
import { type Escalation, escalationApi } from '../../../../contract/assist/escalation.ts';
import { formatPhone } from '../../../../contract/assist/phone.ts';
import { t } from '../../../../contract/language/words.ts';
import { useSession } from '../../../runtime/context.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { refetch } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Form, useCheckedForm } from '../../../ui/forms/Form.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { Typed } from '../form/corrections.ts';
import { PhoneField } from '../form/DetailsFields.tsx';

const TypedNumber = Typed.pick({ phone: true });

function NumberForm({ escalation, onDone }: { escalation: Escalation; onDone(): void }): ReactNode {
  const session = useSession();
  const form = useCheckedForm(TypedNumber, { phone: escalation.phone ?? '' }, async (body) => {
    await session.api(escalationApi.givePhone, { params: { id: escalation.conversationId }, body });
    void refetch(session, escalationApi.get);
    onDone();
  });
  return (
    <Form form={form}>
      <p>{t('Call the emergency number first. Only the operator who follows up will see your number.')}</p>
      <PhoneField form={form} />
      <Button type="submit" busy={form.isBusy}>
        {t('Give this number')}
      </Button>
    </Form>
  );
}

export default function CallbackNumber({ escalation }: { escalation: Escalation }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { phone } = escalation;
  const close = (): void => setIsOpen(false);
  return (
    <div className="assist-spread">
      <p className="soft">
        {phone
          ? withPart(
              t('An operator may call you on {phone}.', { phone: PART }),
              <bdi dir="ltr" className="assist-phone">
                {formatPhone(phone)}
              </bdi>,
            )
          : t('An operator can call you back.')}
      </p>
      <Button look="quiet" small onClick={() => setIsOpen(true)}>
        {phone ? t('Change number') : t('Give a number')}
      </Button>
      <Sheet title={t('Where can we call you?')} isOpen={isOpen} onClose={close}>
        <NumberForm escalation={escalation} onDone={close} />
      </Sheet>
    </div>
  );
}
