import { type UseIonRouterResult, useIonRouter } from '@ionic/react';
import { createContext, type ReactNode, type RefObject, use, useLayoutEffect, useMemo, useRef } from 'react';

const RouterContext = createContext<RefObject<UseIonRouterResult> | undefined>(undefined);

/**
 * Whether a part may move the person now. Each page answers for its own parts. One that belongs to no page may
 * interrupt anything but an emergency.
 */
export const MayMoveContext = createContext((): boolean => location.pathname !== '/emergency');

/** `useIonRouter` draws its user again at every move, which is too much for each button and screen. */
export function Navigation({ children }: { children: ReactNode }): ReactNode {
  const router = useIonRouter();
  const latest = useRef(router);
  useLayoutEffect(() => {
    latest.current = router;
  });
  return <RouterContext value={latest}>{children}</RouterContext>;
}

export interface Moves {
  open(to: string): void;
  /** Takes this screen's place, so that Back skips it. */
  replace(to: string): void;
  /** As Back does. `otherwise` is for a screen that was opened directly. */
  back(otherwise: string): void;
  backTo(to: string): void;
  /** Opens the first tab, with no screens behind it. */
  home(): void;
}

const isAt = (to: string): boolean => to === location.pathname + location.search;

function createMoves(router: RefObject<UseIonRouterResult> | undefined, mayMove: () => boolean): Moves {
  if (!router) throw new Error('Used outside the router');
  const go: UseIonRouterResult['push'] = (to, ...how) => {
    if (mayMove() && !isAt(to)) router.current.push(to, ...how);
  };
  return {
    open: (to) => go(to),
    replace: (to) => go(to, 'forward', 'replace'),
    back(otherwise) {
      if (!router.current.canGoBack()) go(otherwise, 'back', 'replace');
      else if (mayMove()) router.current.goBack();
    },
    backTo: (to) => go(to, 'back', 'replace'),
    home: () => go('/', 'root', 'replace'),
  };
}

/** A screen's moves. They do nothing once the person is elsewhere, so work that ends late takes nobody away. */
export function useNavigation(): Moves {
  const router = use(RouterContext);
  const mayMove = use(MayMoveContext);
  return useMemo(() => createMoves(router, mayMove), [router, mayMove]);
}

/** For a link or a notification that has just been tapped, which is followed from anywhere. */
export function useFollowLink(): Moves['open'] {
  return createMoves(use(RouterContext), () => true).open;
}
