import type { ReactNode } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { useOptionalSession, useServices } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CheckedLink } from './CheckedLink.tsx';
import { NEW_PASSWORD } from './new-password.ts';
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
      <p>
        This link is for <strong>{email}</strong>.
      </p>
      {signedInAs !== email && (
        <Notice tone="caution">
          You are signed in as {signedInAs}. Saving signs you out of that account. <WhatSignOutDoes />
        </Notice>
      )}
      <TextField form={form} name="password" label="New password" {...NEW_PASSWORD} />
      <Button type="submit" busy={form.isBusy}>
        Save and sign in
      </Button>
    </Form>
  );
}

export default function ResetPasswordScreen(): ReactNode {
  const otherwise = !useOptionalSession() && <Button to="/forgot-password">Get a new link</Button>;
  return (
    <Screen title="Choose a new password" back="/">
      <CheckedLink check={useServices().identity.checkReset} otherwise={otherwise}>
        {(email, token) => <NewPassword email={email} token={token} />}
      </CheckedLink>
    </Screen>
  );
}
