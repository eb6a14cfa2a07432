import { App } from '@capacitor/app';
import { Capacitor } from '@capacitor/core';
import { Haptics, ImpactStyle } from '@capacitor/haptics';
import { Keyboard } from '@capacitor/keyboard';
import { Network } from '@capacitor/network';
import { dial } from './handover.ts';

const SHOWN_BACK_BUTTON = '.ion-page:not(.ion-page-hidden) > .screen-header .screen-bar-inner > button:first-child';

/** Closes a dialog, then leaves a screen, then goes to the first tab, and only then leaves the app. */
function goBack(): void {
  const dialog = [...document.querySelectorAll<HTMLDialogElement>('dialog[open]')].at(-1);
  const button =
    document.querySelector<HTMLElement>(SHOWN_BACK_BUTTON) ??
    document.querySelector<HTMLElement>('ion-tab-button:first-child:not(.tab-selected)');
  if (dialog) dialog.close();
  else if (button) button.click();
  // Not an exit, so a walk plays on and the outbox keeps sending.
  else void App.minimizeApp();
}

/** The router hears of it as it hears of a browser's Forward button. */
function openLink(link: string, serverUrl: string): void {
  const { hostname, pathname, search, hash } = new URL(link);
  if (hostname !== new URL(serverUrl).hostname) return;
  history.pushState(null, '', `${pathname.replace(/^\/+/, '/')}${search}${hash}`);
  dispatchEvent(new PopStateEvent('popstate'));
}

function onClick(event: MouseEvent): void {
  if (!(event.target instanceof Element)) return;
  const call = event.target.closest<HTMLAnchorElement>('a[href^="tel:"]');
  if (call) {
    event.preventDefault();
    dial(call.href);
  } else if (event.target.closest('[aria-pressed], [role=switch]')) {
    Haptics.impact({ style: ImpactStyle.Light }).catch(() => undefined);
  }
}

/** Joins the page to the phone around it. The system bars follow light and dark by themselves. */
export async function followSystem(serverUrl: string): Promise<void> {
  document.addEventListener('click', onClick);
  await App.addListener('appUrlOpen', ({ url }) => openLink(url, serverUrl));
  // A web view's own signal is unreliable.
  void Network.addListener('networkStatusChange', ({ connected }) =>
    dispatchEvent(new Event(connected ? 'online' : 'offline')),
  );
  void Keyboard.addListener('keyboardDidShow', () => document.activeElement?.scrollIntoView({ block: 'nearest' }));
  if (Capacitor.getPlatform() === 'android') void App.addListener('backButton', goBack);
  // An iPhone's number pad has no other key that closes it.
  else void Keyboard.setAccessoryBarVisible({ isVisible: true });
  // The plugin answers in order, so a link that started the app arrives before the router picks a first screen.
  await App.getState();
}
