import { alertCircleOutline, close } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { Unreachable } from '../../../contract/client.ts';
import { t } from '../../../contract/language/words.ts';
import { DeviceError } from '../../ports/device/port.ts';
import { useIsOnline } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { canPass, dismissFailure, usePassingFailure, useUndismissed } from '../../runtime/failures.ts';
import { useIsOnTop } from '../../runtime/shown.ts';
import { IconButton } from '../controls/Button.tsx';
import { Icon } from '../controls/Icon.tsx';
import { OpenSettings } from '../controls/OpenSettings.tsx';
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

/** Long enough to read why something failed, where the connection was gone for only a moment. */
const READING_MS = 4000;

function useHasReconnected(error: unknown): boolean {
  const isOnline = useIsOnline();
  const [outlived, setOutlived] = useState<Unreachable>();
  useEffect(() => {
    if (!isOnline || !(error instanceof Unreachable)) return;
    const timer = setTimeout(() => setOutlived(error), READING_MS);
    return () => clearTimeout(timer);
  }, [error, isOnline]);
  return isOnline && outlived === error;
}

interface FailureProps {
  /** A text describes a state, such as a message that is too long, and stays for as long as it is given. */
  error: unknown;
  action?: ReactNode;
}

function ShownFailure({ error, action }: FailureProps): ReactNode {
  const passing = canPass(error, Boolean(action)) ? error : undefined;
  usePassingFailure(passing, useIsOnTop());
  const hasReconnected = useHasReconnected(error);
  const isDenied = error instanceof DeviceError && error.reason === 'denied';
  const actions = (
    <>
      {action ?? (isDenied && <OpenSettings />)}
      {passing && <IconButton icon={close} label={t('Hide this message')} onClick={() => dismissFailure(passing)} />}
    </>
  );
  return (
    <Notice tone={hasReconnected ? 'info' : 'caution'} icon={alertCircleOutline} role="alert" action={actions}>
      {hasReconnected ? t('The connection was lost, and is back now. Try again.') : messageOf(error)}
    </Notice>
  );
}

/**
 * Shows nothing while there is no error. One goes when it is dismissed, when its screen is left, or when the next
 * thing that the person does there works.
 */
export function Failure({ error, action }: FailureProps): ReactNode {
  return useUndismissed(error) ? <ShownFailure error={error} action={action} /> : null;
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
