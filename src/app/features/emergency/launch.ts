import type { EmergencyNumber } from '../../../contract/emergency.ts';

// A script of its own, which shows the number while a slow phone is still reading the app. So it imports no code.

const KEY = 'launch numbers';
const ID = 'launch';
const PAINT_WAIT_MS = 1000;

interface Remembered {
  heading: string;
  lines: EmergencyNumber[];
  timeZone: string;
}

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export function rememberForLaunch(heading: string, lines: EmergencyNumber[]): void {
  localStorage.setItem(KEY, JSON.stringify({ heading, lines, timeZone: deviceTimeZone() } satisfies Remembered));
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

function draw({ heading, lines, timeZone }: Remembered): void {
  // After a flight they are another country's.
  if (timeZone !== deviceTimeZone() || lines.length === 0) return;
  const buttons = lines.map(({ number, label }) =>
    element(
      'a',
      { className: 'btn btn-outline', href: `tel:${number}` },
      element('strong', {}, `Call ${number}`),
      element('small', {}, label),
    ),
  );
  document.body.append(
    element(
      'div',
      { id: ID },
      element('p', { className: 'launch-name' }, 'Travel Assistant'),
      element('p', { className: 'call-country' }, heading),
      element('div', { className: 'call-buttons call-minor' }, ...buttons),
    ),
  );
}

/** The build leaves the app's code preloaded but not run, since running it holds up the first paint. */
function runApp(): void {
  const preload = document.querySelector<HTMLLinkElement>('link#app-code');
  if (!preload) return;
  preload.removeAttribute('id');
  document.head.append(element('script', { type: 'module', src: preload.href }));
}

try {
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
