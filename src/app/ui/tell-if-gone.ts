import { useEffect, useRef } from 'react';
import { useIsOnTop } from '../runtime/shown.ts';
import { showToast } from './feedback/toast.ts';

/** For the outcome of slow work, which its own screen shows unless the person has left it. */
export function useTellIfGone(): (message: string) => void {
  const isOnTop = useIsOnTop();
  const isHere = useRef(false);
  useEffect(() => {
    isHere.current = isOnTop;
    return () => {
      isHere.current = false;
    };
  }, [isOnTop]);
  return (message) => (isHere.current ? undefined : showToast(message));
}
