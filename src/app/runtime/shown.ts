import { createContext, use, useSyncExternalStore } from 'react';

export const IsOnTopContext = createContext(true);

function subscribe(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

export function useIsOnTop(): boolean {
  return use(IsOnTopContext);
}

/** Whether the person can see this screen. One that they have left stays mounted, hidden. */
export function useIsShown(): boolean {
  const isPageVisible = useSyncExternalStore(subscribe, () => !document.hidden);
  return useIsOnTop() && isPageVisible;
}
