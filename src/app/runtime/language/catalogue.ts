import type { Messages } from '@lingui/core';
import * as z from 'zod';
import { directionOf, type Language } from '../../../contract/language/languages.ts';
import { adoptVoice, createVoice } from '../../../contract/language/words.ts';
import { readJson } from '../local.ts';
import { localeFor, wantedLanguage } from './choice.ts';

const KEY = 'catalogue';
const WAIT_MS = 10_000;

/** The one catalogue in use is kept whole, so that a later start neither waits for it nor needs a network. */
const Kept = z.object({ language: z.string(), folder: z.string(), messages: z.custom<Messages>() });

/** Named by the build after the catalogues' contents. */
const folder = (): string => document.querySelector<HTMLMetaElement>('meta[name=catalogues]')?.content ?? '';

async function fetchPart(language: Language, part: 'first' | 'rest'): Promise<Messages> {
  const response = await fetch(`${folder()}/${language}-${part}.json`, { signal: AbortSignal.timeout(WAIT_MS) });
  if (!response.ok) throw new Error(`No catalogue: ${response.status}`);
  return response.json();
}

function keep(language: Language, messages: Messages): void {
  localStorage.setItem(KEY, JSON.stringify({ language, folder: folder(), messages } satisfies z.infer<typeof Kept>));
}

/** Gets a language ready for the next start. It fails where that needs a network and there is none. */
export async function downloadCatalogue(language: Language): Promise<void> {
  if (language === 'en') return;
  const [first, rest] = await Promise.all([fetchPart(language, 'first'), fetchPart(language, 'rest')]);
  keep(language, { ...first, ...rest });
}

function speak(language: Language, messages: Messages): void {
  adoptVoice(createVoice(language, messages, localeFor(language)));
  Object.assign(document.documentElement, { lang: language, dir: directionOf(language) });
}

let restOfCatalogue: Promise<unknown> | undefined;

/** On a first visit, what a screen or part that loads later has to wait for. */
export const awaitedCatalogue = (): Promise<unknown> | undefined => restOfCatalogue;

/** Resolves once the first screen's texts are there. Without them the app starts in English, so that SOS still works. */
export async function loadLanguage(): Promise<void> {
  const language = wantedLanguage();
  if (language === 'en') return speak(language, {});
  const kept = readJson(localStorage.getItem(KEY), Kept);
  if (kept?.language === language) {
    // An earlier version's serves this once, since most of its messages are the same.
    speak(language, kept.messages);
    if (kept.folder !== folder()) downloadCatalogue(language).catch(() => undefined);
    return;
  }
  const first = await fetchPart(language, 'first').catch(() => undefined);
  if (!first) return speak('en', {});
  speak(language, first);
  restOfCatalogue = fetchPart(language, 'rest')
    .then((rest) => {
      speak(language, { ...first, ...rest });
      keep(language, { ...first, ...rest });
    })
    .catch(() => undefined);
}
