import { t } from '../../../../contract/language/words.ts';
import type { Recorder } from '../audio.ts';
import { DeviceError } from '../port.ts';

const PIECE_MS = 1000;
/** Each report holds all the sound so far, so a long take is reported ever less often. */
const GROWTH = 1.05;

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    throw error instanceof DOMException && error.name === 'NotAllowedError'
      ? new DeviceError('denied', t('The microphone is switched off for this app. Allow it, or upload a file.'))
      : new DeviceError('unavailable', t('No microphone could be used. You can upload a file instead.'));
  }
}

export async function startRecording(onSound: (soFar: Blob) => void): Promise<Recorder> {
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(stream);
  let sound = new Blob();
  let reportedBytes = 0;
  recorder.addEventListener('dataavailable', ({ data }) => {
    sound = new Blob([sound, data], { type: sound.type || data.type });
    if (sound.size <= reportedBytes * GROWTH) return;
    reportedBytes = sound.size;
    onSound(sound);
  });
  const whole = new Promise<Blob>((resolve) => recorder.addEventListener('stop', () => resolve(sound)));
  recorder.start(PIECE_MS);
  return {
    stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      return whole;
    },
  };
}
