import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './port.ts';

const SYNC_EVERY_BYTES = 4_000_000;

export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/**
 * Writes a private file and syncs it to disk as it goes. The database's own syncs, which every message waits for,
 * would otherwise queue behind one long sync at the end.
 */
export async function writeDurably(
  path: string,
  parts: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const file = await open(path, 'w', 0o600);
  try {
    let unsynced = 0;
    for await (const part of parts) {
      for (let at = 0; at < part.length; at += SYNC_EVERY_BYTES) {
        const piece = part.subarray(at, at + SYNC_EVERY_BYTES);
        await file.writeFile(piece);
        unsynced += piece.length;
        if (unsynced < SYNC_EVERY_BYTES) continue;
        await file.datasync();
        unsynced = 0;
      }
    }
    await file.sync();
  } finally {
    await file.close();
  }
}

export async function createFileStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Named after its key, so that what a crash left half written goes when the file does.
  const draftOf = (key: string): string => join(folder, `.${key}.part`);
  return {
    async put(key, bytes) {
      const draft = draftOf(key);
      try {
        await writeDurably(draft, [bytes]);
        await rename(draft, join(folder, key));
      } finally {
        await rm(draft, { force: true });
      }
      await syncFolder(folder);
    },
    sizeOf: (key) =>
      stat(join(folder, key)).then(
        ({ size }) => size,
        (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)),
      ),
    read: async (key, range) => createReadStream(join(folder, key), range),
    async remove(key) {
      for (const path of [join(folder, key), draftOf(key)]) await rm(path, { force: true });
    },
  };
}
