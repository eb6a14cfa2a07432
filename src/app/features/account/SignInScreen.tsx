import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Boundary } from '../../runtime/Boundary.tsx';
import { useServices } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { DemoSignIn } from '../demo/index.ts';
import { LanguageButton } from '../language/index.ts';
import { SignInForm } from './AccountForms.tsx';

export function SignInScreen(): ReactNode {
  return (
    <Screen
      title={t('Welcome')}
      actions={
        <Boundary>
          <LanguageButton />
        </Boundary>
      }
    >
      <div className="panel tiled">
        <h2>{t('A friend in every city')}</h2>
        <p>{t('Ask people who live there, get help at any hour, and keep the city in your pocket.')}</p>
      </div>
      <DemoSignIn />
      <SignInForm action={t('Sign in')} onSignedIn={useServices().sessions.begin}>
        <Button look="outline" to="/sign-up">
          {t('Create an account')}
        </Button>
      </SignInForm>
    </Screen>
  );
}
