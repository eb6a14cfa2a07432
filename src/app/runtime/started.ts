import { createStore } from './store.ts';

/** A page in the background is never painted. */
const PAINT_WAIT_MS = 1500;

/** Whether the first screen has been painted. What it can do without waits for this. */
export const hasStarted = createStore(false);

export function startOncePainted(page: HTMLElement): void {
  if (hasStarted.get()) return;
  const start = (): void => hasStarted.set(true);
  setTimeout(start, PAINT_WAIT_MS);
  requestAnimationFrame(function look(): void {
    if (hasStarted.get()) return;
    if (page.classList.contains('ion-page-invisible')) requestAnimationFrame(look);
    else requestAnimationFrame(() => setTimeout(start));
  });
}
