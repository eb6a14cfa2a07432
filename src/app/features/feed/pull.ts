import { useEffect, useEffectEvent, useState } from 'react';

export const PULL_PX = 56;
/** The list follows the finger at half its pace. */
const GIVE = 0.5;

/** How far the top of a list is pulled down. Ionic's refresher would add to the first screen's JavaScript. */
export function usePull(scroller: HTMLElement | undefined, onPulled: () => void): number {
  const [pulledPx, setPulledPx] = useState(0);
  const pulled = useEffectEvent(onPulled);

  useEffect(() => {
    if (!scroller) return;
    const stop = new AbortController();
    const options = { passive: true, signal: stop.signal };
    let startY: number | undefined;
    let px = 0;

    function begin({ touches }: TouchEvent): void {
      startY = touches.length === 1 && Number(scroller?.scrollTop) <= 0 ? touches[0]?.clientY : undefined;
    }
    function follow({ touches }: TouchEvent): void {
      if (startY === undefined) return;
      px = Math.max(0, Math.min(PULL_PX * 1.5, ((touches[0]?.clientY ?? startY) - startY) * GIVE));
      setPulledPx(px);
    }
    function finish({ type }: TouchEvent): void {
      if (type === 'touchend' && px >= PULL_PX) pulled();
      px = 0;
      setPulledPx(0);
    }

    scroller.addEventListener('touchstart', begin, options);
    scroller.addEventListener('touchmove', follow, options);
    scroller.addEventListener('touchend', finish, options);
    scroller.addEventListener('touchcancel', finish, options);
    return () => stop.abort();
  }, [scroller]);

  return pulledPx;
}
