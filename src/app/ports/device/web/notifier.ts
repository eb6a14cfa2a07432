import { throttle, withTimeout } from 'es-toolkit';
import { t } from '../../../../contract/language/words.ts';
import { PushTarget } from '../../../../contract/notifications.ts';
import type { Notifier } from '../notifier.ts';
import { DeviceError } from '../port.ts';

const SUBSCRIBE_WAIT_MS = 30_000;
const CHIME_GAP_MS = 2000;
const CHIME_HZ = [880, 1175];
const NOTE_S = 0.18;

const isSupported = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;
let audio: AudioContext | undefined;

async function registration(): Promise<ServiceWorkerRegistration | undefined> {
  return isSupported ? navigator.serviceWorker.getRegistration() : undefined;
}

async function subscribeWith(applicationServerKey: string): Promise<PushTarget> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  const subscription = await pushManager.subscribe(options).catch(async (error: Error) => {
    // There is one already, made with another key.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
  return PushTarget.parse({ channel: 'web', address: subscription.endpoint, keys: subscription.toJSON().keys });
}

function playChime(): void {
  // Before the first tap a browser would hold the sound back, and play it late.
  if (navigator.userActivation?.hasBeenActive === false) return;
  audio ??= new AudioContext();
  void audio.resume();
  for (const [index, frequency] of CHIME_HZ.entries()) {
    const at = audio.currentTime + index * NOTE_S;
    const [tone, volume] = [new OscillatorNode(audio, { frequency }), new GainNode(audio)];
    volume.gain.setValueAtTime(0.3, at).exponentialRampToValueAtTime(0.001, at + 3 * NOTE_S);
    tone.connect(volume).connect(audio.destination);
    tone.start(at);
    tone.stop(at + 3 * NOTE_S);
  }
}

export const webNotifier: Notifier = {
  async permission() {
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'prompt' : Notification.permission;
  },
  async subscribe(webPushKey) {
    if (Notification.permission !== 'granted' && (await Notification.requestPermission()) !== 'granted') {
      throw new DeviceError('denied', t('Allow notifications for this site in your browser’s settings.'));
    }
    const key = await webPushKey();
    return withTimeout(() => subscribeWith(key), SUBSCRIBE_WAIT_MS).catch(() => {
      throw new DeviceError('unavailable', t('This browser could not reach its notification service.'));
    });
  },
  async unsubscribe() {
    const worker = await registration();
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
    const subscription = await worker?.pushManager.getSubscription();
    await subscription?.unsubscribe();
    return subscription?.endpoint;
  },
  onOpen(listener) {
    const onMessage = ({ data }: MessageEvent): unknown => typeof data?.open === 'string' && listener(data.open);
    navigator.serviceWorker?.addEventListener('message', onMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', onMessage);
  },
  async dismiss(path) {
    for (const shown of (await (await registration())?.getNotifications()) ?? [])
      if (shown.data === path) shown.close();
  },
  setBadge: (count) => void navigator.setAppBadge?.(count).catch(() => undefined),
  chime: throttle(playChime, CHIME_GAP_MS, { edges: ['leading'] }),
};
