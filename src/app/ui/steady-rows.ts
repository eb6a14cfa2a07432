import { type RefObject, useEffect } from 'react';

/** Longer than a double tap, and than it takes to notice that a list has moved. */
const SETTLE_MS = 700;
const ROW = 'li, article, details, .card';

const isRow = (node: Node): boolean => node instanceof Element && node.matches(ROW);
const holdsRow = (node: Node): boolean => isRow(node) || (node instanceof Element && !!node.querySelector(ROW));

function movesRows({ target, addedNodes, removedNodes, nextSibling }: MutationRecord): boolean {
  // A long list drops and draws rows out of sight, and keeps their room.
  if ((target as Element).closest('.long-list-block')) return false;
  return [...removedNodes].some(holdsRow) || (nextSibling !== null && [...addedNodes].some(isRow));
}

/**
 * When a row leaves or cuts in, another slides under the finger. The rows' buttons then take no tap for a moment, so
 * that one meant for the first row cannot accept, keep or publish the next.
 */
export function useSteadyRows(content: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const element = content.current;
    if (!element) return;
    let timer: number | undefined;
    const observer = new MutationObserver((changes) => {
      if (!changes.some(movesRows)) return;
      element.toggleAttribute('data-rows-moved', true);
      clearTimeout(timer);
      timer = window.setTimeout(() => element.removeAttribute('data-rows-moved'), SETTLE_MS);
    });
    observer.observe(element, { childList: true, subtree: true });
    return () => observer.disconnect();
  }, [content]);
}
