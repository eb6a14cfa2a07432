import type { Messages } from '@lingui/core';
import * as z from 'zod';
import { directionOf, LANGUAGE_CODES, type Language } from '../../../contract/language/languages.ts';
import { adoptVoice, createVoice } from '../../../contract/language/words.ts';
import { readJson } from '../local.ts';
import { currentChoice, languageFor, localeFor } from './choice.ts';

/** The launch screen looks for it too. */
const KEY = 'catalogue';
const DOWNLOAD_WAIT_MS = 20_000;
/** How long a screen waits for its texts before it makes do with those that are there. */
const SCREEN_WAIT_MS = 3000;

/** The one catalogue in use is kept, so that a later start neither waits for it nor needs a network. */
const Kept = z.object({
  language: z.enum(LANGUAGE_CODES),
  /** Empty while it has only the first screen's messages. */
  folder: z.string(),
  messages: z.custom<Messages>(),
});
type Kept = z.infer<typeof Kept>;

/** The server has a newer version's catalogues, which a reload will find. */
export class OutdatedPage extends Error {}

/** Named by the build after the catalogues' contents. */
const folder = (): string => document.querySelector<HTMLMetaElement>('meta[name=catalogues]')?.content ?? '';

const readKept = (): Kept | undefined => readJson(localStorage.getItem(KEY), Kept);
const keep = (kept: Kept): void => localStorage.setItem(KEY, JSON.stringify(kept));

async function fetchPart(language: Language, part: 'first' | 'rest'): Promise<Messages> {
  const signal = AbortSignal.timeout(DOWNLOAD_WAIT_MS);
  const response = await fetch(`${folder()}/${language}-${part}.json`, { signal });
  if (response.status === 404) throw new OutdatedPage();
  if (!response.ok) throw new Error(`No catalogue: ${response.status}`);
  return response.json();
}

async function fetchWhole(language: Language, first = fetchPart(language, 'first')): Promise<Kept> {
  const parts = await Promise.all([first, fetchPart(language, 'rest')]);
  return { language, folder: folder(), messages: Object.assign({}, ...parts) };
}

/** Gets a language ready for the next start. It fails where that needs a network and there is none. */
export async function downloadCatalogue(language: Language): Promise<void> {
  if (language === 'en') return;
  const kept = readKept();
  if (kept?.language !== language || kept.folder !== folder()) keep(await fetchWhole(language));
}

function speak(language: Language, messages: Messages): void {
  adoptVoice(createVoice(language, messages, localeFor(language)));
  Object.assign(document.documentElement, { lang: language, dir: directionOf(language) });
}

/** Undefined if it fails or takes too long. */
function inTime<Value>(work: Promise<Value>): Promise<Value | undefined> {
  const late = new Promise<undefined>((resolve) => setTimeout(resolve, SCREEN_WAIT_MS));
  return Promise.race([work.catch(() => undefined), late]);
}

let restOfCatalogue: Promise<unknown> | undefined;

/** On a first visit and after an update, what a screen or part that loads later has to wait for. */
export const awaitedCatalogue = (): Promise<unknown> | undefined => restOfCatalogue;

async function complete(language: Language, first?: Promise<Messages>): Promise<void> {
  const whole = await fetchWhole(language, first);
  speak(language, whole.messages);
  // Another may have been chosen and downloaded meanwhile.
  if (language === languageFor(currentChoice())) keep(whole);
}

/** Resolves once the first screen's texts are there. Without them the app starts all the same, so that SOS works. */
export async function loadLanguage(): Promise<void> {
  const language = languageFor(currentChoice());
  if (language === 'en') return speak(language, {});
  const kept = readKept();
  if (kept?.language === language) {
    // An earlier version's serves meanwhile, since most of its messages are the same.
    speak(language, kept.messages);
    if (kept.folder !== folder()) restOfCatalogue = inTime(complete(language));
    return;
  }
  const fetching = fetchPart(language, 'first');
  const first = await inTime(fetching);
  if (!first) {
    downloadCatalogue(language).catch(() => undefined);
    return speak(kept?.language ?? 'en', kept?.messages ?? {});
  }
  speak(language, first);
  restOfCatalogue = inTime(complete(language, fetching).catch(() => keep({ language, folder: '', messages: first })));
}
