import type { Speech } from '../port.ts';
import { chooseVoice, speechFailure } from '../voices.ts';

const VOICES_WAIT_MS = 1500;
const STOPPED = ['canceled', 'interrupted'];

const synthesis = globalThis.speechSynthesis as SpeechSynthesis | undefined;
// The first call only starts to list them.
synthesis?.getVoices();

async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (synthesis?.getVoices().length === 0)
    await new Promise((resolve) => {
      synthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICES_WAIT_MS);
    });
  // The others send the words to the browser's maker, and need a signal.
  return synthesis?.getVoices().filter((voice) => voice.localService) ?? [];
}

export const webSpeech: Speech = {
  async speak(text, locale) {
    const voice = chooseVoice(await listVoices(), locale);
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang });
    await new Promise<void>((resolve, reject) => {
      utterance.onend = (): void => resolve();
      utterance.onerror = ({ error }): void => (STOPPED.includes(error) ? resolve() : reject(speechFailure()));
      synthesis?.cancel();
      synthesis?.speak(utterance);
    });
  },
  stop: () => synthesis?.cancel(),
};
