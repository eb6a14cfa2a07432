import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SignUpForm } from './AccountForms.tsx';

export default function SignUpScreen(): ReactNode {
  return (
    <Screen title={t('Create an account')} back="/sign-in">
      <SignUpForm action={t('Sign up')} onSignedIn={useServices().sessions.begin} />
    </Screen>
  );
}
