import type { ReactNode } from 'react';
import * as z from 'zod';
import { accountApi, DisplayName } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { newPassword } from './new-password.ts';

const Name = z.object({ displayName: DisplayName });

export function NameForm({ onDone }: { onDone(): void }): ReactNode {
  const { api, updateUser } = useSession();
  const form = useCheckedForm(Name, { displayName: useUser().displayName }, async (body) => {
    updateUser(await api(accountApi.updateMe, { body }));
    onDone();
  });
  return (
    <Form form={form}>
      <TextField form={form} name="displayName" label={t('Display name')} autoComplete="nickname" />
      <Button type="submit" busy={form.isBusy}>
        {t('Save')}
      </Button>
    </Form>
  );
}

export function PasswordForm({ onDone }: { onDone(): void }): ReactNode {
  const { identity } = useSession();
  const form = useCheckedForm(
    accountApi.changePassword.body,
    { currentPassword: '', password: '' },
    async (passwords) => {
      await identity.changePassword(passwords);
      showToast(t('Password changed. Other devices are signed out.'));
      onDone();
    },
  );
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="currentPassword"
        label={t('Current password')}
        type="password"
        autoComplete="current-password"
      />
      <TextField form={form} name="password" label={t('New password')} {...newPassword()} />
      <Button type="submit" busy={form.isBusy}>
        {t('Save')}
      </Button>
    </Form>
  );
}
