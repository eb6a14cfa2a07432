const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** How one connection went. */
export interface Ending {
  wasReady: boolean;
  wasRefused: boolean;
}

/**
 * Runs one connection after another, and returns the means to skip a wait. `run` is told how many tokens
 * in a row have just been refused.
 */
export function stayConnected(
  signal: AbortSignal,
  onLost: () => void,
  run: (refusals: number) => Promise<Ending>,
): () => void {
  let hurry = (): void => undefined;

  async function keepTrying(): Promise<void> {
    let refusals = 0;
    for (let failures = 0; !signal.aborted; failures++) {
      const { wasReady, wasRefused } = await run(refusals).catch(() => ({ wasReady: false, wasRefused: false }));
      refusals = wasRefused ? (wasReady ? 1 : refusals + 1) : 0;
      // A token that expired during a long sleep says nothing about the network.
      if (wasReady || refusals === 1) failures = 0;
      onLost();
      // Spread out, so that a restarted server is not met by everyone at once.
      const waitMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * Math.random();
      await new Promise<void>((resolve) => {
        hurry = resolve;
        setTimeout(resolve, waitMs);
      });
    }
  }

  void keepTrying();
  return () => hurry();
}
