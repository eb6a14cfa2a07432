import type { ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { accountApi } from '../../../contract/account.ts';
import { useServices } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Button } from '../../ui/Button.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/Form.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { NEW_PASSWORD } from './new-password.ts';

const NewPasswordOnly = accountApi.resetPassword.body.omit({ token: true });

export default function ResetPasswordScreen(): ReactNode {
  const { identity, sessions } = useServices();
  const navigation = useNavigation();
  const { hash, search } = useLocation();
  // Firebase's mails put it in the query.
  const token = new URLSearchParams(search).get('oobCode') ?? hash.slice(1);
  const form = useCheckedForm(NewPasswordOnly, { password: '' }, async ({ password }) => {
    const user = await identity.resetPassword(token, password);
    navigation.home();
    sessions.begin(user);
  });
  return (
    <Screen title="Choose a new password" back="/">
      <Form form={form}>
        <TextField form={form} name="password" label="New password" {...NEW_PASSWORD} />
        <Button type="submit" busy={form.isBusy}>
          Save and sign in
        </Button>
      </Form>
    </Screen>
  );
}
