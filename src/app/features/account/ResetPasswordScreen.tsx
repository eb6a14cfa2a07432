import type { ReactNode } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { useOptionalSession, useServices } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CheckedLink } from './CheckedLink.tsx';
import { newPassword } from './new-password.ts';
import { WhatSignOutDoes } from './SignOut.tsx';

const NewPasswordOnly = accountApi.resetPassword.body.pick({ password: true });

function NewPassword({ email, token }: { email: string; token: string }): ReactNode {
  const { identity, sessions } = useServices();
  const navigation = useNavigation();
  const signedInAs = useOptionalSession()?.user.get().email ?? email;
  const form = useCheckedForm(NewPasswordOnly, { password: '' }, async ({ password }) => {
    const user = await identity.resetPassword(token, password);
    navigation.home();
    sessions.begin(user);
  });
  return (
    <Form form={form}>
      <p>{withPart(t('This link is for {email}.', { email: PART }), <strong dir="ltr">{email}</strong>)}</p>
      {signedInAs !== email && (
        <Notice tone="caution">
          {t('You are signed in as {email}. Saving signs you out of that account.', { email: signedInAs })}
          {sentenceGap()}
          <WhatSignOutDoes />
        </Notice>
      )}
      <TextField form={form} name="password" label={t('New password')} {...newPassword()} />
      <Button type="submit" busy={form.isBusy}>
        {t('Save and sign in')}
      </Button>
    </Form>
  );
}

export default function ResetPasswordScreen(): ReactNode {
  const otherwise = !useOptionalSession() && <Button to="/forgot-password">{t('Get a new link')}</Button>;
  return (
    <Screen title={t('Choose a new password')} back="/">
      <CheckedLink check={useServices().identity.checkReset} otherwise={otherwise}>
        {(email, token) => <NewPassword email={email} token={token} />}
      </CheckedLink>
    </Screen>
  );
}
