import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { safetyApi, WithReason } from '../../../contract/safety.ts';
import { useSession } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { refetchReports } from './queue.ts';

export function Suspend({ id, name, isSuspended }: { id: string; name: string; isSuspended: boolean }): ReactNode {
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const form = useCheckedForm(WithReason, { reason: '' }, async (body) => {
    await session.api(safetyApi.suspend, { params: { id }, body });
    setIsOpen(false);
    await refetchReports(session);
  });
  if (isSuspended) return <Badge tone="caution">{t('Suspended [a user]')}</Badge>;
  return (
    <>
      <Button small look="quiet" onClick={() => setIsOpen(true)}>
        {t('Suspend user')}
      </Button>
      <Sheet title={t('Suspend {name}?', { name })} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Form form={form}>
          <p>
            {t(
              'Their posts leave the feed, and they cannot post or use local advice. Medical, roadside and emergency help still work. Signing up again with the same address does not end it.',
            )}
          </p>
          <TextField form={form} name="reason" label={t('Reason')} hint={t('They see this.')} rows={2} />
          <Button type="submit" busy={form.isBusy}>
            {t('Suspend')}
          </Button>
        </Form>
      </Sheet>
    </>
  );
}
