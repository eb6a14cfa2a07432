import { close } from 'ionicons/icons';
import { type ReactNode, useEffect, useId, useRef } from 'react';
import { createPortal } from 'react-dom';
import { t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { dismissFailure } from '../../runtime/failures.ts';
import { useIsOnTop } from '../../runtime/shown.ts';
import { Slot } from '../../runtime/slots.tsx';
import { Button, IconButton } from '../controls/Button.tsx';
import { Failure } from '../feedback/Notice.tsx';
import './Sheet.css';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => {
    const opener = document.activeElement;
    dialog.current?.showModal();
    return () => (opener instanceof HTMLElement ? opener.focus({ preventScroll: true }) : undefined);
  }, []);
  return (
    // biome-ignore lint/a11y/useKeyWithClickEvents: the click is on the backdrop, and Escape closes it too
    <dialog
      ref={dialog}
      className="sheet"
      aria-labelledby={titleId}
      onClose={(event) => event.target === dialog.current && onClose()}
      onClick={(event) => event.target === dialog.current && onClose()}
    >
      <div className="sheet-body stack">
        <div className="sheet-head">
          <h2 id={titleId} dir="auto">
            {title}
          </h2>
          <IconButton icon={close} label={t('Dismiss [close a dialog]')} onClick={onClose} />
        </div>
        {children}
      </div>
      {/* All behind a dialog is out of reach, and SOS must never be. */}
      <div className="sheet-sos">
        <Slot name="emergency.SosButton" />
      </div>
    </dialog>
  );
}

/** A dialog that rises from the bottom, as tall as its content. Its content exists only while it is open. */
export function Sheet({ isOpen, ...sheet }: SheetProps): ReactNode {
  return useIsOnTop() && isOpen && createPortal(<OpenSheet {...sheet} />, document.body);
}

interface ConfirmProps extends SheetProps {
  action: string;
  onConfirm(): Promise<unknown>;
}

/** Asks before something that cannot be undone, and stays open to show a failure. */
export function Confirm({ action, onConfirm, children, ...sheet }: ConfirmProps): ReactNode {
  const confirm = useAction(() => onConfirm().then(sheet.onClose));
  function cancel(): void {
    if (confirm.error instanceof Error) dismissFailure(confirm.error);
    sheet.onClose();
  }
  return (
    <Sheet {...sheet} onClose={cancel}>
      <p>{children}</p>
      <Failure error={confirm.error} />
      <Button busy={confirm.isBusy} onClick={confirm.run}>
        {action}
      </Button>
      <Button look="quiet" onClick={cancel}>
        {t('Cancel')}
      </Button>
    </Sheet>
  );
}
