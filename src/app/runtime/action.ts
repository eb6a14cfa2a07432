import { useState } from 'react';
import { noteFailedAction, supersedeFailures, useUndismissed } from './failures.ts';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isBusy: boolean;
  error: unknown;
}

/** What a button needs around slow work: that it is running, and why it failed. */
export function useAction<Args extends unknown[] = []>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const [state, setState] = useState<{ isBusy: boolean; error: unknown }>({ isBusy: false, error: undefined });
  function run(...args: Args): void {
    setState({ isBusy: true, error: undefined });
    const dismissEarlier = supersedeFailures();
    work(...args).then(
      () => {
        setState({ isBusy: false, error: undefined });
        dismissEarlier();
      },
      (error: unknown) => {
        noteFailedAction(error);
        setState({ isBusy: false, error });
      },
    );
  }
  return { isBusy: state.isBusy, error: useUndismissed(state.error), run };
}
