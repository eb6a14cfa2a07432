import type { Notification, PushTarget } from '../../../contract/notifications.ts';

export interface PushChannel<Target> {
  /** Whether the server is willing and able to send there. */
  accepts(target: Target): boolean;
  /** `gone` means that the device will never be reached there again. It throws when a retry might help. */
  send(target: Target, notification: Notification, lifetimeMs: number, signal?: AbortSignal): Promise<'sent' | 'gone'>;
}

export type TargetOn<Channel> = Extract<PushTarget, { channel: Channel }>;

export interface WebPush extends PushChannel<TargetOn<'web'>> {
  publicKey(): Promise<string>;
}

/** Reaches a device while the app is closed. There is one adapter for each channel of `PushTarget`. */
export interface Push {
  web: WebPush;
  fcm?: PushChannel<TargetOn<'fcm'>>;
}
