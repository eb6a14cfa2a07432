import type { ReactNode } from 'react';
import { useServices } from '../../runtime/context.ts';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SignUpForm } from './AccountForms.tsx';

export default function SignUpScreen(): ReactNode {
  return (
    <Screen title="Create an account" back="/sign-in">
      <SignUpForm action="Sign up" onSignedIn={useServices().sessions.begin} />
    </Screen>
  );
}
