import { NavContext } from '@ionic/react';
import {
  type ContextType,
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';

type Router = ContextType<typeof NavContext>;

const RouterContext = createContext<RefObject<Router> | undefined>(undefined);

/**
 * Whether a part may move the person now. Each page answers for its own parts. One that belongs to no page may
 * interrupt anything but an emergency.
 */
export const MayMoveContext = createContext((): boolean => location.pathname !== '/emergency');

/** Ionic's own context draws its user again at every move, which is too much for each button and screen. */
export function Navigation({ children }: { children: ReactNode }): ReactNode {
  const router = use(NavContext);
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

function tabAt(to: string): string | undefined {
  const name = new URL(to, location.href).pathname.slice(1);
  return [...document.querySelectorAll('ion-tab-button')].find(({ tab }) => tab === name)?.tab;
}

function createMoves(router: RefObject<Router> | undefined, mayMove: () => boolean): Moves {
  if (!router) throw new Error('Used outside the router');
  const go: Router['navigate'] = (to, ...how) => {
    if (mayMove() && !isAt(to)) router.current.navigate(to, ...how);
  };
  return {
    open(to) {
      const tab = tabAt(to);
      // Pushed, a tab's first screen would join this tab's history, where Back can no longer find its way.
      if (!tab) go(to);
      else if (mayMove() && !isAt(to)) router.current.changeTab(tab, to);
    },
    replace: (to) => go(to, 'forward', 'replace'),
    back(otherwise) {
      const from = router.current.routeInfo?.pushedByRoute;
      if (!from || from === location.pathname) go(otherwise, 'back', 'replace');
      else if (mayMove()) router.current.goBack(otherwise);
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
