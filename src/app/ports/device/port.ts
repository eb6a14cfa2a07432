import type { Position } from '../../../contract/geo.ts';
import type { Files, Recorder, Speaker } from './audio.ts';
import type { Notifier } from './notifier.ts';

/** Its message is written for the person. */
export class DeviceError extends Error {
  readonly reason: 'denied' | 'unavailable';

  constructor(reason: 'denied' | 'unavailable', message: string) {
    super(message);
    this.reason = reason;
  }
}

export interface Fix extends Position {
  accuracyM: number;
  /** By the device's own clock. */
  takenAt: number;
}

export interface Locator {
  /** Whether a fix can be had without asking the person. */
  isAllowed(): Promise<boolean>;
  /** Fails with a DeviceError within ten seconds of the permission being given. */
  getFix(): Promise<Fix>;
  watch(onFix: (fix: Fix) => void, onError: (error: DeviceError) => void): () => void;
  /** Keeps the watches going while the phone is locked, until the result is called. A browser cannot. */
  stayInBackground?(): () => void;
  /** For a tap that needs more than the approximate position, where the person can be asked again. */
  askForPrecise?(): void;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The device's own voices. */
export interface Speech {
  /** Cuts short whatever was being said. Fails with a DeviceError, as when there is no voice for the language. */
  speak(text: string, locale: string): Promise<void>;
  stop(): void;
}

export interface Device {
  location: Locator;
  secrets: Secrets;
  /** Each is one for the whole app, and its code is loaded when it is first asked for. */
  speaker(): Promise<Speaker>;
  speech(): Promise<Speech>;
  files(): Promise<Files>;
  notifier(): Promise<Notifier>;
  /** Fails with a DeviceError. `onSound` is given all that has been said so far, from time to time. */
  startRecording(onSound: (soFar: Blob) => void): Promise<Recorder>;
  /** Undefined if the person backs out. Fails with a DeviceError when the camera is denied. */
  pickPhoto(source: 'camera' | 'gallery'): Promise<Blob | undefined>;
  /** Delivers, once, a photo whose `pickPhoto` never returned because the system ended the app. It waits for a listener. */
  onPhotoRestored(listener: (photo: Blob) => Promise<void>): () => void;
  /** Opens the system's share sheet, or copies the link where there is none. */
  share(link: { title: string; url: string }): Promise<'shared' | 'cancelled' | 'copied'>;
  /** Opens this app's page of the system settings. False where that cannot be done, as in a browser. */
  openSettings(): Promise<boolean>;
  /** Gives the person a file to keep. */
  saveFile(name: string, content: Blob): Promise<void>;
  /** Hands over to the device's maps app. */
  openDirections(to: Position, name?: string): void;
}
