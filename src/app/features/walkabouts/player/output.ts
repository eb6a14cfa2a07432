import { AUDIO_TYPE } from '../../../../contract/audio.ts';
import type { FileAddress, Speaker, SpeakerEvents } from '../../../ports/device/audio.ts';
import type { Session } from '../../../runtime/session.ts';
import { hasSameAudio, type Programme } from './programme.ts';

export interface Output {
  /** Undefined while nothing is loaded. */
  speaker(): Speaker | undefined;
  isStreaming(): boolean;
  holds(programme: Programme): boolean;
  /** Prefers the device's files. It resolves to nothing if another load or an unload came after it. */
  load(programme: Programme, atSec: () => number): Promise<Speaker | undefined>;
  unload(): void;
}

export function createOutput({ device, serverUrl }: Session, events: SpeakerEvents): Output {
  let loaded: { programme: Programme; speaker: Speaker; stored: FileAddress | undefined } | undefined;
  let turn = 0;

  function unload(): void {
    turn++;
    loaded?.speaker.unload();
    loaded?.stored?.release();
    loaded = undefined;
  }

  async function findStored({ fileNames }: Programme): Promise<FileAddress | undefined> {
    return fileNames.length > 0 ? (await device.files()).join(fileNames, AUDIO_TYPE) : undefined;
  }

  return {
    speaker: () => loaded?.speaker,
    isStreaming: () => loaded !== undefined && !loaded.stored,
    holds: (programme) => loaded !== undefined && hasSameAudio(loaded.programme, programme),
    unload,
    async load(programme, atSec) {
      unload();
      const mine = turn;
      const [speaker, stored] = await Promise.all([device.speaker(), findStored(programme).catch(() => undefined)]);
      if (mine !== turn) return void stored?.release();
      const address = stored?.url ?? (programme.streamUrl && serverUrl + programme.streamUrl);
      if (!address) throw new Error('The audio is not on this device');
      speaker.load(address, atSec(), events);
      loaded = { programme, speaker, stored };
      return speaker;
    },
  };
}
