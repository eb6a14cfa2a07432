import { type RefObject, useEffect } from 'react';
import { t } from '../../../contract/language/words.ts';
import { showToast } from '../feedback/toast.ts';

/** Longer than a double tap, and than it takes to notice that a list has moved. */
const SETTLE_MS = 700;
const ROW = 'li, article, details, .card';
const HELD = 'data-rows-moved';

const holdsRow = (node: Node): boolean => node instanceof Element && (node.matches(ROW) || !!node.querySelector(ROW));

function movesRows({ target, addedNodes, removedNodes, nextSibling }: MutationRecord): boolean {
  // A long list drops and draws rows out of sight, and keeps their room.
  if ((target as Element).closest('.long-list-block')) return false;
  return [...removedNodes].some(holdsRow) || (nextSibling !== null && [...addedNodes].some(holdsRow));
}

/** A tap on a held button goes through it, to what lies around it. */
function isThroughButton({ target, clientX: x, clientY: y }: MouseEvent): boolean {
  return [...(target as Element).querySelectorAll('button')].some((button) => {
    const { left, right, top, bottom } = button.getBoundingClientRect();
    return x >= left && x <= right && y >= top && y <= bottom;
  });
}

/**
 * When a row leaves or cuts in, another slides under the finger. The rows' buttons then take no tap for a moment, so
 * that one meant for the first row cannot accept, keep or publish the next. A tap that is held back is told so. Links,
 * and with them every call, are never held.
 */
export function useSteadyRows(content: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const element = content.current;
    if (!element) return;
    let timer: number | undefined;
    const observer = new MutationObserver((changes) => {
      if (!changes.some(movesRows)) return;
      element.toggleAttribute(HELD, true);
      clearTimeout(timer);
      timer = window.setTimeout(() => element.removeAttribute(HELD), SETTLE_MS);
    });
    observer.observe(element, { childList: true, subtree: true });

    // The hold may end between a finger's touch and its lifting.
    let wasHeld = false;
    const noteTouch = (): void => {
      wasHeld = element.hasAttribute(HELD);
    };
    const explain = (tap: MouseEvent): void => {
      if ((wasHeld || element.hasAttribute(HELD)) && isThroughButton(tap))
        showToast(t('The list has just moved. Check the row, then tap again.'));
    };
    element.addEventListener('pointerdown', noteTouch);
    element.addEventListener('click', explain);
    return () => {
      observer.disconnect();
      element.removeEventListener('pointerdown', noteTouch);
      element.removeEventListener('click', explain);
    };
  }, [content]);
}
