import { IonSpinner } from '@ionic/react';
import { cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { messageOf } from '../../runtime/errors.ts';
import { Button } from '../controls/Button.tsx';
import { Icon } from '../controls/Icon.tsx';
import './States.css';

interface EmptyProps {
  icon: string;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Empty({ icon, title, action, children }: EmptyProps): ReactNode {
  return (
    <div className="state">
      <div className="state-tiles">
        <span />
        <span>
          <Icon icon={icon} />
        </span>
        <span />
      </div>
      <p className="state-title">{title}</p>
      {children && <p className="soft">{children}</p>}
      {action}
    </div>
  );
}

export function Loading(): ReactNode {
  return (
    <div className="state state-loading">
      <IonSpinner name="crescent" aria-label={t('Loading')} />
    </div>
  );
}

interface LoadedProps<Data> {
  from: { data: Data | undefined; error: unknown; retry(): void };
  children: (data: Data) => ReactNode;
}

/** The data when there is any, even an old copy; otherwise a spinner, or the failure with a way on. */
export function Loaded<Data>({ from: { data, error, retry }, children }: LoadedProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  const again = (
    <Button look="outline" onClick={retry}>
      {t('Try again')}
    </Button>
  );
  return (
    <Empty icon={cloudOfflineOutline} title={t('This didn’t load')} action={again}>
      {messageOf(error)}
    </Empty>
  );
}
