import type { ReactNode } from 'react';
import { accountApi, type User } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { forgetTyped, typedBeforeReload } from '../../runtime/language/typed.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { TermsNote } from '../safety/index.ts';
import { newPassword } from './new-password.ts';

interface FormProps {
  /** The words on the button. */
  action: string;
  onSignedIn(user: User): unknown;
  /** Under the button. */
  children?: ReactNode;
}

export function SignInForm({ action, onSignedIn, children }: FormProps): ReactNode {
  const { identity } = useServices();
  const form = useCheckedForm(
    accountApi.signIn.body,
    { email: typedBeforeReload('email'), password: '' },
    async (credentials) => onSignedIn(await identity.signIn(credentials).finally(forgetTyped)),
  );
  return (
    <Form form={form}>
      <TextField form={form} name="email" label={t('E-mail')} type="email" autoComplete="username" />
      <TextField form={form} name="password" label={t('Password')} type="password" autoComplete="current-password" />
      <Button type="submit" busy={form.isBusy}>
        {action}
      </Button>
      {children}
      <Button look="quiet" to="/forgot-password">
        {t('Forgot your password?')}
      </Button>
    </Form>
  );
}

export function SignUpForm({ action, onSignedIn, children }: FormProps): ReactNode {
  const { identity } = useServices();
  const form = useCheckedForm(
    accountApi.signUp.body,
    { displayName: typedBeforeReload('displayName'), email: typedBeforeReload('email'), password: '' },
    async (details) => onSignedIn(await identity.signUp(details).finally(forgetTyped)),
  );
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="displayName"
        label={t('Display name')}
        autoComplete="nickname"
        hint={t('Experts and travellers see this.')}
      />
      <TextField form={form} name="email" label={t('E-mail')} type="email" autoComplete="username" />
      <TextField form={form} name="password" label={t('Password')} {...newPassword()} />
      <TermsNote />
      <Button type="submit" busy={form.isBusy}>
        {action}
      </Button>
      {children}
    </Form>
  );
}
