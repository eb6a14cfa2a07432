import { isPlatform } from '@ionic/react';
import { notificationsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { msg, t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useStore, useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { OpenSettings } from '../../ui/controls/OpenSettings.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Switch } from '../../ui/forms/Form.tsx';
import { Card } from '../../ui/layout/List.tsx';
import { createSubscription } from './subscription.ts';

const DETAILS = {
  unknown: () => '',
  unsupported: isPlatform('hybrid')
    ? msg('This edition of the app has none. [about notifications]')
    : msg('This browser has none. On an iPhone, add the app to the Home Screen first. [about notifications]'),
  denied: msg('They are blocked for this app in your device’s settings. [about notifications]'),
  off: msg('Hear of new messages while the app is closed.'),
  on: msg('They never show what a message says. [about notifications]'),
};

export function NotificationsSwitch(): ReactNode {
  const subscription = useEngine(createSubscription);
  const state = useStore(subscription.state);
  const change = useAction((isOn: boolean) => (isOn ? subscription.turnOn() : subscription.turnOff()));
  const isPossible = state === 'on' || state === 'off';
  return (
    <Card>
      {isPossible ? (
        <Switch label={t('Notifications')} detail={DETAILS[state]()} checked={state === 'on'} onChange={change.run} />
      ) : (
        <div>
          <strong>{t('Notifications')}</strong>
          <p className="soft">{DETAILS[state]()}</p>
          {state === 'denied' && <OpenSettings />}
        </div>
      )}
      <Failure error={isPossible && change.error} />
    </Card>
  );
}

function Offer({ children }: { children: ReactNode }): ReactNode {
  const subscription = useEngine(createSubscription);
  const turnOn = useAction(subscription.turnOn);
  if (useStore(subscription.state) !== 'off') return null;
  const action = (
    <Button small look="quiet" busy={turnOn.isBusy} onClick={turnOn.run}>
      {t('Notify me')}
    </Button>
  );
  if (turnOn.error) return <Failure error={turnOn.error} action={action} />;
  return (
    <Notice icon={notificationsOutline} role="note" action={action}>
      {children}
    </Notice>
  );
}

export function OfferWhileWaiting(): ReactNode {
  return <Offer>{t('No need to watch this screen.')}</Offer>;
}

export function OfferOnDuty(): ReactNode {
  return useUser().available && <Offer>{t('Hear of new work while the app is closed.')}</Offer>;
}
