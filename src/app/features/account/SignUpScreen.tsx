import type { ReactNode } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { useServices } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/Button.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/Form.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { NEW_PASSWORD } from './new-password.ts';

export default function SignUpScreen(): ReactNode {
  const { identity, sessions } = useServices();
  const form = useCheckedForm(accountApi.signUp.body, { displayName: '', email: '', password: '' }, async (details) =>
    sessions.begin(await identity.signUp(details)),
  );
  return (
    <Screen title="Create an account" back="/sign-in">
      <Form form={form}>
        <TextField
          form={form}
          name="displayName"
          label="Display name"
          autoComplete="nickname"
          hint="Experts and other travellers see this."
        />
        <TextField form={form} name="email" label="E-mail" type="email" autoComplete="username" />
        <TextField form={form} name="password" label="Password" {...NEW_PASSWORD} />
        <Slot name="signUp" />
        <Button type="submit" busy={form.isBusy}>
          Sign up
        </Button>
      </Form>
    </Screen>
  );
}
