import { SetupError } from '../setup-error.ts';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Lets work that is interrupted clear up after itself. A second signal ends the process at once. */
export async function untilInterrupted<Result>(work: (interrupted: AbortSignal) => Promise<Result>): Promise<Result> {
  const interruption = new AbortController();
  function stopListening(): void {
    for (const signal of SIGNALS) process.off(signal, interrupt);
  }
  function interrupt(): void {
    stopListening();
    interruption.abort();
  }
  for (const signal of SIGNALS) process.on(signal, interrupt);
  try {
    return await work(interruption.signal);
  } catch (error) {
    throw interruption.signal.aborted ? new SetupError('Interrupted. Nothing was changed.') : error;
  } finally {
    stopListening();
  }
}
