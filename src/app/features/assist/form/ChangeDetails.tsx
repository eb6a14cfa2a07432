import { type ReactNode, useState } from 'react';
import type { AssistRequest } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { useEngine } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Form, useCheckedForm } from '../../../ui/forms/Form.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { createRequests } from '../queries.ts';
import { Typed } from './corrections.ts';
import { TextFields, TypeField } from './DetailsFields.tsx';
import { createSending } from './sending.ts';

function DetailsForm({ request, onDone }: { request: AssistRequest; onDone(): void }): ReactNode {
  const { id, type, note, phone, vehicle, plate } = request;
  const requests = useEngine(createRequests);
  const sending = useEngine(createSending);
  const form = useCheckedForm(Typed, { type, note, phone, vehicle, plate }, async (details) => {
    sending.adopt(await requests.correct(id, details));
    onDone();
  });
  return (
    <Form form={form}>
      <TypeField form={form} />
      <TextFields form={form} />
      <Button type="submit" busy={form.isBusy}>
        {t('Send changes')}
      </Button>
    </Form>
  );
}

export function ChangeDetails({ request }: { request: AssistRequest }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Button look="quiet" small onClick={() => setIsOpen(true)}>
        {t('Change details')}
      </Button>
      <Sheet title={t('Change your request')} isOpen={isOpen} onClose={close}>
        <DetailsForm request={request} onDone={close} />
      </Sheet>
    </>
  );
}
