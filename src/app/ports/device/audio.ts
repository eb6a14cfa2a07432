/** What the lock screen shows. */
export interface Caption {
  title: string;
  album: string;
}

export interface SpeakerEvents {
  /** A few times a second while it plays, for as long as the page runs. The length is 0 until it is known. */
  onTime(atSec: number, durationSec: number): void;
  /** Also for changes that the app did not ask for: a call, the lock screen, headphones pulled out. */
  onPlaying(isPlaying: boolean): void;
  onEnd(): void;
  onError(): void;
  /** From the lock screen or a headset, where they have such buttons. */
  onSkip(step: 1 | -1): void;
}

/** Plays one file at a time, in the background too. It has no queue, since the phones' plugin has none. */
export interface Speaker {
  /** Takes a full web address or one from `Files`, and leaves it paused at `atSec`. */
  load(address: string, atSec: number, events: SpeakerEvents): void;
  /** Resolves to false if the device will not play just now. */
  play(): Promise<boolean>;
  pause(): void;
  seek(atSec: number): void;
  /** Brings an `onTime` now, where the time is otherwise read on a timer. */
  checkTime?(): void;
  setRate(rate: number): void;
  describe(caption: Caption): void;
  unload(): void;
}

export interface Recorder {
  /** Frees the microphone, and gives the sound in whatever format the device makes. */
  stop(): Promise<Blob>;
}

export interface FileAddress {
  url: string;
  release(): void;
}

/** Large files that the device keeps. Names are letters and digits. */
export interface Files {
  names(): Promise<string[]>;
  /** A file is never seen half written. */
  write(name: string, content: Blob): Promise<void>;
  read(name: string): Promise<Blob | undefined>;
  remove(name: string): Promise<void>;
  /** One address for the speaker, with these files back to back. Undefined if any is missing. */
  join(names: string[], type: string): Promise<FileAddress | undefined>;
}
