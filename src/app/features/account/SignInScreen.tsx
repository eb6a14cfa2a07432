import type { ReactNode } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { useServices } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Button } from '../../ui/Button.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/Form.tsx';
import { Screen } from '../../ui/Screen.tsx';

export function SignInScreen(): ReactNode {
  const { identity, sessions } = useServices();
  const form = useCheckedForm(accountApi.signIn.body, { email: '', password: '' }, async (credentials) =>
    sessions.begin(await identity.signIn(credentials)),
  );
  return (
    <Screen title="Welcome">
      <div className="panel tiled">
        <h2>A friend in every city</h2>
        <p>Ask people who live there, get help at any hour, and keep the city in your pocket.</p>
      </div>
      <Slot name="signIn" />
      <Form form={form}>
        <TextField form={form} name="email" label="E-mail" type="email" autoComplete="username" />
        <TextField form={form} name="password" label="Password" type="password" autoComplete="current-password" />
        <Button type="submit" busy={form.isBusy}>
          Sign in
        </Button>
        <Button look="outline" to="/sign-up">
          Create an account
        </Button>
        <Button look="quiet" to="/forgot-password">
          Forgot your password?
        </Button>
      </Form>
    </Screen>
  );
}
