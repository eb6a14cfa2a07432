import { TextToSpeech } from '@capacitor-community/text-to-speech';
import type { Speech } from '../port.ts';
import { chooseVoice, speechFailure } from '../voices.ts';

function fail(): never {
  throw speechFailure();
}

/** Android's web view has no speech of its own. */
export const nativeSpeech: Speech = {
  async speak(text, locale) {
    const { languages } = await TextToSpeech.getSupportedLanguages().catch(fail);
    const { lang } = chooseVoice(
      languages.map((each) => ({ lang: each })),
      locale,
    );
    await TextToSpeech.speak({ text, lang }).catch(fail);
  },
  stop: () => void TextToSpeech.stop().catch(() => undefined),
};
