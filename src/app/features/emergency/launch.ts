import type { EmergencyNumber } from '../../../contract/emergency.ts';

// A script of its own, which shows the number while a slow phone is still reading the app. So it imports no code.

const KEY = 'launch numbers';
const ID = 'launch';
const PAINT_WAIT_MS = 1000;

interface Country {
  heading: string;
  /** `call` is the button's text. Version 0.2.0 remembered none. */
  lines: (EmergencyNumber & { call?: string })[];
}

/** The likelier country, and the other where there are two. */
interface Remembered extends Country {
  other?: Country;
  timeZone: string;
  lang?: string;
  dir?: string;
}

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export function rememberForLaunch([first, other]: Country[]): void {
  const { lang, dir } = document.documentElement;
  if (first)
    localStorage.setItem(
      KEY,
      JSON.stringify({ ...first, other, timeZone: deviceTimeZone(), lang, dir } satisfies Remembered),
    );
  else localStorage.removeItem(KEY);
}

/** Called once the SOS button is there to take over. */
export function endLaunch(): void {
  document.getElementById(ID)?.remove();
}

function element(tag: string, properties: object, ...children: (Node | string)[]): HTMLElement {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

function numbersOf({ heading, lines }: Country): HTMLElement[] {
  // untranslated: version 0.2.0 was in English
  const buttons = lines.map(({ number, label, call = `Call ${number}` }) =>
    element(
      'a',
      { className: 'btn btn-outline', href: `tel:${number}` },
      element('strong', {}, call),
      element('small', {}, label),
    ),
  );
  return [
    element('p', { className: 'call-country' }, heading),
    element('div', { className: 'call-buttons call-minor' }, ...buttons),
  ];
}

function draw({ timeZone, other, lang = 'en', dir = 'ltr', ...first }: Remembered): void {
  // After a flight they are another country's.
  if (timeZone !== deviceTimeZone() || first.lines.length === 0) return;
  // untranslated: the product's name
  const name = element('p', { className: 'launch-name' }, 'Travel Assistant');
  document.body.append(
    element('div', { id: ID, lang, dir }, name, ...numbersOf(first), ...(other ? numbersOf(other) : [])),
  );
}

/** The build leaves the app's code preloaded but not run, since running it holds up the first paint. */
function runApp(): void {
  const preload = document.querySelector<HTMLLinkElement>('link#app-code');
  if (!preload) return;
  preload.removeAttribute('id');
  document.head.append(element('script', { type: 'module', src: preload.href }));
}

/** On a first visit the first screen's texts come beside the app's code, not after it. */
function preloadTexts(): void {
  const catalogues = document.querySelector<HTMLMetaElement>('meta[name=catalogues]');
  if (!catalogues || localStorage.getItem('catalogue')) return;
  const ours = catalogues.dataset.languages?.split(',') ?? [];
  const language = [sessionStorage.getItem('language') ?? localStorage.getItem('language'), ...navigator.languages]
    .map((tag) => tag?.split('-')[0] ?? '')
    .find((code) => ours.includes(code));
  if (!language || language === 'en') return;
  const href = `${catalogues.content}/${language}-first.json`;
  document.head.append(element('link', { rel: 'preload', as: 'fetch', crossOrigin: 'anonymous', href }));
}

try {
  preloadTexts();
  draw(JSON.parse(localStorage.getItem(KEY) ?? ''));
} catch {
  // Nothing readable is remembered, as on a first visit.
}

if (document.getElementById(ID)) {
  const onPaint: PerformanceObserverCallback = (paints) =>
    paints.getEntriesByName('first-contentful-paint')[0] && runApp();
  new PerformanceObserver(onPaint).observe({ type: 'paint', buffered: true });
  // A page in the background is never painted.
  setTimeout(runApp, PAINT_WAIT_MS);
} else runApp();
