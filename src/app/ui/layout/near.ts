import { type RefObject, useEffect, useEffectEvent } from 'react';

const LOOK_AHEAD = '200% 0px';

/**
 * Tells whether an element is within two screens of what `scroller` shows: at once, on each change, and again
 * whenever `renewal` changes. A screen that is hidden tells nothing.
 */
export function useNearness(
  target: RefObject<HTMLElement | null>,
  scroller: HTMLElement | null | undefined,
  listener: (isNear: boolean, heightPx: number) => void,
  renewal?: unknown,
): void {
  const tell = useEffectEvent(listener);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new observer reports at once
  useEffect(() => {
    if (!scroller || !target.current) return;
    const observer = new IntersectionObserver(
      (changes) => {
        const { isIntersecting = false, boundingClientRect: box } = changes.at(-1) ?? {};
        if (box?.width) tell(isIntersecting, box.height);
      },
      { root: scroller, rootMargin: LOOK_AHEAD },
    );
    observer.observe(target.current);
    return () => observer.disconnect();
  }, [target, scroller, renewal]);
}
