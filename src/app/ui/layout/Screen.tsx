import { IonContent, IonFooter, IonHeader } from '@ionic/react';
import { chevronBack } from 'ionicons/icons';
import { type ReactNode, type Ref, useEffect, useRef } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { useIsShown } from '../../runtime/shown.ts';
import { Slot } from '../../runtime/slots.tsx';
import { IconButton } from '../controls/Button.tsx';
import { useSteadyRows } from './steady-rows.ts';
import './Screen.css';

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Where Back leads when the screen was opened directly. A tab has none. */
  back?: string;
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  /** The main action, within reach of a thumb. */
  footer?: ReactNode;
  /** The content fills the screen and does its own scrolling, as a map or a chat does. */
  fill?: boolean;
  /** On a desktop. Photos are too tall in the usual column, and a map or two panes take the whole width. */
  column?: 'narrow' | 'usual' | 'whole';
  contentRef?: Ref<HTMLIonContentElement>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  toolbar,
  footer,
  fill,
  column = 'usual',
  contentRef,
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const isShown = useIsShown();
  const body = useRef<HTMLDivElement>(null);
  useSteadyRows(body);
  useEffect(() => {
    if (isShown) document.title = t('{title} · Travel Assistant', { title });
  }, [isShown, title]);

  return (
    <>
      <IonHeader className="screen-header ion-no-border" data-column={column}>
        <div className={`screen-bar ${back ? 'screen-bar-inner' : ''}`}>
          {back && <IconButton icon={chevronBack} label={t('Back')} onClick={() => navigation.back(back)} />}
          <div className="screen-title">
            <h1 dir="auto">{title}</h1>
            {subtitle && <p className="soft">{subtitle}</p>}
          </div>
          {actions}
          <Slot name="emergency.SosButton" />
        </div>
        <Slot name="banner" isTab={!back} />
        {toolbar && <div className="screen-toolbar">{toolbar}</div>}
      </IonHeader>
      <IonContent ref={contentRef} scrollY={!fill}>
        {/* A keyboard must be able to scroll a screen that holds only text. */}
        <div
          ref={body}
          data-column={fill ? undefined : column}
          className={fill ? 'screen-fill' : 'screen-column'}
          tabIndex={fill ? undefined : 0}
        >
          {children}
        </div>
      </IonContent>
      <IonFooter className="screen-footer ion-no-border">
        {footer && (
          <div className="screen-actions" data-column={column}>
            {footer}
          </div>
        )}
        <Slot name="walkabouts.MiniPlayer" />
      </IonFooter>
    </>
  );
}
