import { directionsUrl } from '../directions.ts';
import type { Device } from '../port.ts';
import { webLocation } from './location.ts';
import { pickPhoto } from './photos.ts';
import { saveFile } from './save-file.ts';
import { share } from './share.ts';

export const webDevice: Device = {
  location: webLocation,
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  speaker: async () => (await import('./speaker.ts')).webSpeaker,
  speech: async () => (await import('./speech.ts')).webSpeech,
  files: async () => (await import('./files.ts')).webFiles,
  notifier: async () => (await import('./notifier.ts')).webNotifier,
  startRecording: async (onSound) => (await import('./recorder.ts')).startRecording(onSound),
  pickPhoto,
  // A browser forgets a file input with its page.
  onPhotoRestored: () => () => undefined,
  share,
  openSettings: async () => false,
  saveFile,
  openDirections: (to, name) => void open(directionsUrl(to, name), '_blank', 'noreferrer'),
};
