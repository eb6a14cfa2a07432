/** Safari ends the composition before it reports the key, so only this code tells the key from a real Enter. */
const TAKEN_BY_IME = 229;

/** The Enter that confirms a word in Japanese, Chinese or Korean then reaches no handler and submits no form. */
export function keepEnterForIme(): void {
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key !== 'Enter' || !(event.isComposing || event.keyCode === TAKEN_BY_IME)) return;
      event.stopPropagation();
      if (!event.isComposing) event.preventDefault();
    },
    { capture: true },
  );
}
