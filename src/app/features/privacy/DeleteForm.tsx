import type { ReactNode } from 'react';
import { accountApi } from '../../../contract/account.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { ORPHANED_CHAT_DAYS } from '../../../contract/privacy/retention.ts';
import { privacyApi } from '../../../contract/privacy.ts';
import { useOptionalSession, useServices } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';

/** Signed out, it asks for the e-mail address too, and opens no session. */
export function DeleteForm({ onDeleted }: { onDeleted?(): void }): ReactNode {
  const { api, identity, sessions } = useServices();
  const session = useOptionalSession();
  const email = session?.user.get().email;
  const form = useCheckedForm(accountApi.signIn.body, { email: email ?? '', password: '' }, async (credentials) => {
    if (!session) identity.resume((await identity.signIn(credentials)).id);
    try {
      await api(privacyApi.deleteMe, { body: await identity.prove(credentials.password) });
    } finally {
      if (!session) await identity.signOut();
    }
    showToast(t('Your account is deleted.'));
    onDeleted?.();
    // The refused token may have ended the session already, which by itself keeps the saved data.
    if (session) await sessions.signOut().finally(() => session.saved.removeAll());
  });
  return (
    <Form form={form}>
      <p>
        <strong>{t('This cannot be undone.')}</strong>
        {sentenceGap()}
        {t(
          'Your posts, smiles, photos, shared positions and what you wrote in medical and roadside chats are erased. Your questions for local advice are shown as from “Deleted user”, and are erased after {days, plural, one {# day} other {# days}}. Open chats and requests for help are closed.',
          { days: ORPHANED_CHAT_DAYS },
        )}
      </p>
      {email ? (
        <p className="soft">{t('Signed in as {email}', { email })}</p>
      ) : (
        <TextField form={form} name="email" label={t('E-mail')} type="email" autoComplete="username" />
      )}
      <TextField form={form} name="password" label={t('Password')} type="password" autoComplete="current-password" />
      <Button type="submit" busy={form.isBusy}>
        {t('Delete my account')}
      </Button>
    </Form>
  );
}
