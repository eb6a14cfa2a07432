import { KeychainAccess, SecureStorage } from '@aparajita/capacitor-secure-storage';
import { Capacitor } from '@capacitor/core';
import { once } from 'es-toolkit';
import type { Device } from '../port.ts';
import { startRecording } from '../web/recorder.ts';
import { clearLeftovers, nativeFiles } from './files.ts';
import { openDirections, openSettings, saveFile, share } from './handover.ts';
import { nativeLocation } from './location.ts';
import { createNativeNotifier } from './notifier.ts';
import { onPhotoRestored, pickPhoto } from './photos.ts';
import { followSystem } from './shell.ts';
import { nativeSpeaker } from './speaker.ts';
import { nativeSpeech } from './speech.ts';

/** Readable while the phone is locked during a walk, and never copied to another phone. */
const ACCESS = KeychainAccess.afterFirstUnlockThisDeviceOnly;

/** `server` is the tag that the phone build puts in the page. */
export async function openNativeDevice(server: HTMLMetaElement): Promise<Device> {
  void clearLeftovers();
  const hasPush = server.dataset.push?.includes(Capacitor.getPlatform()) === true;
  await followSystem(server.content);
  return {
    location: nativeLocation,
    secrets: {
      get: (key) => SecureStorage.get(key, false) as Promise<string | null>,
      set: (key, value) => SecureStorage.set(key, value, false, false, ACCESS),
      remove: async (key) => void (await SecureStorage.remove(key)),
    },
    speaker: async () => nativeSpeaker,
    speech: async () => nativeSpeech,
    files: async () => nativeFiles,
    notifier: once(async () => createNativeNotifier(hasPush)),
    // The web view asks for the microphone in the app's name.
    startRecording,
    pickPhoto,
    onPhotoRestored,
    share,
    openSettings,
    saveFile,
    openDirections,
  };
}
