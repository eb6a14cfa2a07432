import { useEffect, useSyncExternalStore } from 'react';
import { createStore } from './store.ts';

const dismissed = new WeakSet<object>();
const dismissals = createStore(0);
const ofActions = new WeakSet<object>();
/** Those on the screen in front that may go. */
const passing = new Set<object>();

export function noteFailedAction(failure: unknown): void {
  if (!(failure instanceof Error)) return;
  ofActions.add(failure);
  dismissed.delete(failure);
}

/** A failed action can be started again where it was. Other failures must stay while they hold the only way on. */
export function canPass(failure: unknown, hasWayOn: boolean): failure is Error {
  return failure instanceof Error && (!hasWayOn || ofActions.has(failure));
}

export function dismissFailure(failure: object): void {
  dismissed.add(failure);
  dismissals.set(dismissals.get() + 1);
}

/** The failure, until it is dismissed. Its owner forgets it too, so that it hides no later one. */
export function useUndismissed<Failure>(failure: Failure): Failure | undefined {
  const isDismissed = useSyncExternalStore(dismissals.subscribe, () => dismissed.has(failure as object));
  return isDismissed ? undefined : failure;
}

/** Notes the failures that the person can see now. Call the result when what they did next has worked. */
export function supersedeFailures(): () => void {
  const earlier = [...passing];
  return () => earlier.forEach(dismissFailure);
}

/** For a failure while it is in sight. One that comes while its screen is hidden waits to be seen. */
export function usePassingFailure(failure: object | undefined, isOnTop: boolean): void {
  useEffect(() => {
    if (!failure) return;
    if (isOnTop) passing.add(failure);
    else if (passing.delete(failure)) dismissFailure(failure);
  }, [failure, isOnTop]);
  useEffect(() => () => void (failure && passing.delete(failure)), [failure]);
}
