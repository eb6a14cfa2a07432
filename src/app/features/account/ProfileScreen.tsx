import { keyOutline, locationOutline, logOutOutline, pencilOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { ROLE_NAMES } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { useUser } from '../../runtime/context.ts';
import { Slot } from '../../runtime/slots.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { useRegion } from '../regions/index.ts';
import { NameForm, PasswordForm } from './ProfileForms.tsx';
import { ConfirmSignOut } from './SignOut.tsx';

export default function ProfileScreen(): ReactNode {
  const user = useUser();
  const region = useRegion();
  const [sheet, setSheet] = useState<'name' | 'password' | 'signOut'>();
  const onClose = (): void => setSheet(undefined);
  return (
    <Screen title={t('Profile')}>
      <div className="panel tiled">
        <h2 dir="auto">{user.displayName}</h2>
        <p>
          {ROLE_NAMES[user.role]()}
          <br />
          <bdi>{user.email}</bdi>
        </p>
      </div>
      <List>
        <Row icon={locationOutline} title={t('Region')} detail={region?.name} to="/region" />
        <Slot name="profileRows" />
      </List>
      <Slot name="profileSections" />
      <Section title={t('Account')}>
        <List>
          <Row icon={pencilOutline} tone="plain" title={t('Edit name')} onClick={() => setSheet('name')} />
          <Row icon={keyOutline} tone="plain" title={t('Change password')} onClick={() => setSheet('password')} />
          <Slot name="accountRows" />
          <Row icon={logOutOutline} tone="plain" title={t('Sign out')} onClick={() => setSheet('signOut')} />
        </List>
      </Section>
      <Sheet title={t('Edit name')} isOpen={sheet === 'name'} onClose={onClose}>
        <NameForm onDone={onClose} />
      </Sheet>
      <Sheet title={t('Change password')} isOpen={sheet === 'password'} onClose={onClose}>
        <PasswordForm onDone={onClose} />
      </Sheet>
      <ConfirmSignOut isOpen={sheet === 'signOut'} onClose={onClose} />
    </Screen>
  );
}
