import type { Recorder } from '../audio.ts';
import { DeviceError } from '../port.ts';

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    throw error instanceof DOMException && error.name === 'NotAllowedError'
      ? new DeviceError('denied', 'The microphone is switched off for this app. Allow it, or upload a file.')
      : new DeviceError('unavailable', 'No microphone could be used. You can upload a file instead.');
  }
}

export async function startRecording(): Promise<Recorder> {
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(stream);
  const sound = new Promise<Blob>((resolve) => recorder.addEventListener('dataavailable', ({ data }) => resolve(data)));
  recorder.start();
  return {
    stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      return sound;
    },
  };
}
