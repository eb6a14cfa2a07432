import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { once } from 'es-toolkit';
import { t } from '../../../../contract/language/words.ts';
import type { FileAddress, Files } from '../audio.ts';
import { DeviceError } from '../port.ts';

/** Bytes cross the bridge as text, so a large file goes in pieces. */
const PIECE_BYTES = 768 * 1024;
const TYPE_BYTES = 256;
/** Downloads are left out of an iPhone's backup, as Apple requires of what can be fetched again. */
const KEPT = { directory: Directory.LibraryNoCloud, path: 'downloads' };
const PASSING = { directory: Directory.Cache, path: 'passing' };

type Place = typeof KEPT;

const inside = ({ directory, path }: Place, name: string): Place => ({ directory, path: `${path}/${name}` });
const uriOf = async (place: Place): Promise<string> => (await Filesystem.getUri(place)).uri;
const remove = (place: Place): Promise<void> => Filesystem.deleteFile(place).catch(() => undefined);
export const clearLeftovers = once(() => Filesystem.rmdir({ ...PASSING, recursive: true }).catch(() => undefined));

/** A file has no media type of its own, and a drawing cannot be shown without one, so it is kept at the front. */
function withType(content: Blob): Blob {
  return new Blob([content.type.padEnd(TYPE_BYTES), content]);
}

async function withoutType(file: Blob): Promise<Blob> {
  return file.slice(TYPE_BYTES, undefined, (await file.slice(0, TYPE_BYTES).text()).trim());
}

function toBase64(piece: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(piece);
  });
}

async function writePassing(name: string, content: Blob): Promise<Place> {
  await clearLeftovers();
  const place = inside(PASSING, name);
  try {
    await Filesystem.writeFile({ ...place, data: await toBase64(content.slice(0, PIECE_BYTES)), recursive: true });
    for (let at = PIECE_BYTES; at < content.size; at += PIECE_BYTES)
      await Filesystem.appendFile({ ...place, data: await toBase64(content.slice(at, at + PIECE_BYTES)) });
    return place;
  } catch {
    await remove(place);
    throw new DeviceError('unavailable', t('The file could not be saved. This phone may have no storage left.'));
  }
}

export async function readFile(uri: string): Promise<Blob> {
  const response = await fetch(Capacitor.convertFileSrc(uri));
  if (!response.ok) throw new Error('The file is not on this device');
  return response.blob();
}

/** A file for the player or another app, which lasts until the app's next start at most. */
export async function writePassingFile(name: string, content: Blob): Promise<FileAddress> {
  const place = await writePassing(name, content);
  return { url: await uriOf(place), release: () => void remove(place) };
}

export const nativeFiles: Files = {
  async names() {
    const { files } = await Filesystem.readdir(KEPT).catch((error: { code?: string }) => {
      // The folder is made by the first download.
      if (error.code === 'OS-PLUG-FILE-0008') return { files: [] };
      throw error;
    });
    return files.map(({ name }) => name);
  },
  async write(name, content) {
    const draft = await writePassing(crypto.randomUUID(), withType(content));
    // It fails if the folder is there already.
    await Filesystem.mkdir({ ...KEPT, recursive: true }).catch(() => undefined);
    const to = inside(KEPT, name);
    await Filesystem.rename({ directory: draft.directory, from: draft.path, toDirectory: to.directory, to: to.path });
  },
  read: (name) =>
    uriOf(inside(KEPT, name))
      .then(readFile)
      .then(withoutType)
      .catch(() => undefined),
  remove: (name) => remove(inside(KEPT, name)),
  async join(names) {
    const parts = await Promise.all(names.map(nativeFiles.read));
    if (!parts.every((part) => part !== undefined)) return undefined;
    // An iPhone's player tells a file's format by its name, and the server makes only MP3.
    return writePassingFile(`${crypto.randomUUID()}.mp3`, new Blob(parts));
  },
};
