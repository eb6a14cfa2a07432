import type { ReactNode } from 'react';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { useServices } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';

export function WhatSignOutDoes(): ReactNode {
  return (
    <>
      <Slot name="signOutWarning" />
      {sentenceGap()}
      {t('Your chats are removed from this device, and come back when you sign in again. Drafts are deleted.')}
    </>
  );
}

export function ConfirmSignOut(sheet: { isOpen: boolean; onClose(): void }): ReactNode {
  return (
    <Confirm title={t('Sign out?')} action={t('Sign out')} onConfirm={useServices().sessions.signOut} {...sheet}>
      <WhatSignOutDoes />
    </Confirm>
  );
}
