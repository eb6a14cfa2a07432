import { type UseIonRouterResult, useIonRouter } from '@ionic/react';
import { createContext, type ReactNode, type RefObject, use, useLayoutEffect, useRef } from 'react';

const RouterContext = createContext<RefObject<UseIonRouterResult> | undefined>(undefined);

export function Navigation({ children }: { children: ReactNode }): ReactNode {
  const router = useIonRouter();
  const latest = useRef(router);
  useLayoutEffect(() => {
    latest.current = router;
  });
  return <RouterContext value={latest}>{children}</RouterContext>;
}

/** For event handlers. `useIonRouter` draws its user again at every move, which is too much for each button and screen. */
export function useRouterRef(): RefObject<UseIonRouterResult> {
  const router = use(RouterContext);
  if (!router) throw new Error('Used outside the router');
  return router;
}
