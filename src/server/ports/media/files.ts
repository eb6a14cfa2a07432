import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './port.ts';

export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export async function createFileStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Named after its key, so that what a crash left half written goes when the file does.
  const draftOf = (key: string): string => join(folder, `.${key}.part`);
  return {
    async put(key, bytes) {
      const draft = draftOf(key);
      try {
        await writeFile(draft, bytes, { mode: 0o600, flush: true });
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
