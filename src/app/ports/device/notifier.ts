import type { PushTarget } from '../../../contract/notifications.ts';

/** The ways of catching the person's attention. */
export interface Notifier {
  permission(): Promise<'unsupported' | 'prompt' | 'granted' | 'denied'>;
  /** Asks for the permission if need be, so the first call comes from a tap. Fails with a DeviceError. */
  subscribe(webPushKey: () => Promise<string>): Promise<PushTarget>;
  /** Needs no network. Returns the address that was in use. */
  unsubscribe(): Promise<string | undefined>;
  /** Called with the screen that a tapped notification leads to. */
  onOpen(listener: (path: string) => void): () => void;
  /** Removes the notifications that lead to a screen. */
  dismiss(path: string): Promise<void>;
  /** The count on the app's icon. */
  setBadge(count: number): void;
  chime(): void;
}
