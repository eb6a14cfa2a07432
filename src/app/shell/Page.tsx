import { IonPage } from '@ionic/react';
import { refreshOutline } from 'ionicons/icons';
import { type ReactNode, type RefObject, Suspense, useCallback, useEffect, useRef, useState } from 'react';
import { matchPath, useParams } from 'react-router-dom';
import { t } from '../../contract/language/words.ts';
import { Boundary } from '../runtime/Boundary.tsx';
import { MayMoveContext } from '../runtime/navigation.tsx';
import { IsOnTopContext } from '../runtime/shown.ts';
import { hasStarted, startOncePainted } from '../runtime/started.ts';
import { Button } from '../ui/controls/Button.tsx';
import { Empty, Loading } from '../ui/feedback/States.tsx';
import { Screen } from '../ui/layout/Screen.tsx';

/** A screen that breaks still leaves its header, and with it the emergency number. */
function Broken(): ReactNode {
  return (
    <Screen title={t('Travel Assistant')} back="/">
      <Empty
        icon={refreshOutline}
        title={t('This screen didn’t open')}
        action={<Button onClick={() => location.reload()}>{t('Reload')}</Button>}
      >
        {t('Nothing that you saved or typed is lost.')}
      </Empty>
    </Screen>
  );
}

/** A keyboard or screen reader would otherwise be left on a control of the screen before. A tab keeps its focus. */
function takeFocus(page: HTMLElement): void {
  const active = document.activeElement;
  const isLeftBehind = active === document.body || (active?.closest('ion-router-outlet') && !page.contains(active));
  if (isLeftBehind && hasStarted.get()) page.focus({ preventScroll: true });
}

/** Asks the address too, since a page that is being left is hidden only when the animation ends. */
function useIsCurrent(path: string, page: RefObject<HTMLElement | null>): () => boolean {
  const params = useParams();
  const own = useRef(params);
  useEffect(() => {
    own.current = params;
  });
  return useCallback(() => {
    const match = matchPath(path, location.pathname);
    if (!match || !page.current?.matches(':not(.ion-page-hidden)')) return false;
    return Object.entries(match.params).every(([name, value]) => own.current[name] === value);
  }, [path, page]);
}

/** Ionic needs the page at once, even while its screen's code is still loading. */
export function Page({ path, children }: { path: string; children: ReactNode }): ReactNode {
  const [isOnTop, setIsOnTop] = useState(true);
  const page = useRef<HTMLElement>(null);
  const isCurrent = useIsCurrent(path, page);
  // Ionic sends no enter or leave event on a change of tab, but it always sets this class.
  useEffect(() => {
    const element = page.current;
    if (!element) return;
    startOncePainted(element);
    let wasSeen = false;
    const observer = new MutationObserver(() => {
      setIsOnTop(!element.classList.contains('ion-page-hidden'));
      const isSeen = !element.matches('.ion-page-hidden, .ion-page-invisible');
      if (isSeen && !wasSeen) takeFocus(element);
      wasSeen = isSeen;
    });
    observer.observe(element, { attributeFilter: ['class'] });
    return () => observer.disconnect();
  }, []);
  return (
    <IonPage ref={page} tabIndex={-1}>
      <IsOnTopContext value={isOnTop}>
        <MayMoveContext value={isCurrent}>
          <Boundary instead={<Broken />}>
            <Suspense
              fallback={
                <Screen title=" ">
                  <Loading />
                </Screen>
              }
            >
              {children}
            </Suspense>
          </Boundary>
        </MayMoveContext>
      </IsOnTopContext>
    </IonPage>
  );
}
