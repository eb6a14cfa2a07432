const SLICE_MS = 8;

/** Repeats `step` until it returns false, pausing often so that taps and keys are still answered. Returns a way to stop. */
export function workInSlices(step: () => boolean, onDone?: () => void): () => void {
  let timer = setTimeout(function slice(): void {
    for (const until = performance.now() + SLICE_MS; step(); ) {
      if (performance.now() < until) continue;
      timer = setTimeout(slice);
      return;
    }
    onDone?.();
  });
  return () => clearTimeout(timer);
}
