import { keyOutline, mailOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Empty } from '../../ui/feedback/States.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';

function RequestLink(): ReactNode {
  const { identity } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const form = useCheckedForm(accountApi.requestReset.body, { email: '' }, async ({ email }) => {
    await identity.requestReset(email);
    setSentTo(email);
  });
  if (sentTo) {
    return (
      <Empty icon={mailOutline} title={t('Check your e-mail')}>
        {t('If {email} has an account, a link is on its way. It works for an hour.', { email: sentTo })}
      </Empty>
    );
  }
  return (
    <Form form={form}>
      <p>{t('We’ll e-mail you a link to choose a new password.')}</p>
      <TextField form={form} name="email" label={t('E-mail')} type="email" autoComplete="username" />
      <Button type="submit" busy={form.isBusy}>
        {t('Send the link')}
      </Button>
    </Form>
  );
}

export default function ForgotPasswordScreen(): ReactNode {
  return (
    <Screen title={t('Reset your password')} back="/sign-in">
      {useServices().settings.canSendMail ? (
        <RequestLink />
      ) : (
        <Empty icon={keyOutline} title={t('Ask for a reset link')}>
          {t(
            'This service sends no e-mail. The organisation that runs it can give you a link to choose a new password.',
          )}
        </Empty>
      )}
    </Screen>
  );
}
