import { alertCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { DeviceError } from '../ports/device/port.ts';
import { messageOf } from '../runtime/errors.ts';
import { Icon } from './Icon.tsx';
import { OpenSettings } from './OpenSettings.tsx';
import type { Tone } from './tone.ts';
import './Notice.css';

interface NoticeProps {
  tone?: Tone;
  icon?: string;
  action?: ReactNode;
  /** Runs from edge to edge, as under the title. */
  banner?: boolean;
  role?: 'status' | 'alert' | 'note';
  children: ReactNode;
}

export function Notice({ tone = 'info', icon, action, banner, role = 'status', children }: NoticeProps): ReactNode {
  return (
    <div className={`notice tone-${tone} ${banner ? 'notice-banner' : ''}`}>
      {icon && <Icon icon={icon} />}
      <div className="notice-text" role={role}>
        {children}
      </div>
      {action}
    </div>
  );
}

/** Shows nothing while there is no error. */
export function Failure({ error, action }: { error: unknown; action?: ReactNode }): ReactNode {
  if (!error) return null;
  const isDenied = error instanceof DeviceError && error.reason === 'denied';
  return (
    <Notice tone="caution" icon={alertCircleOutline} role="alert" action={action ?? (isDenied && <OpenSettings />)}>
      {messageOf(error)}
    </Notice>
  );
}

export function Badge({ tone = 'plain', children }: { tone?: Tone; children: ReactNode }): ReactNode {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}

/** Shows nothing at zero. `of` completes the number for a screen reader, as in "3 unread". */
export function Count({ value, of }: { value: number; of: string }): ReactNode {
  if (value === 0) return null;
  return (
    <span className="count">
      {value > 99 ? '99+' : value}
      <span className="unseen"> {of}</span>
    </span>
  );
}
