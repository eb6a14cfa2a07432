import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import tar from 'tar-stream';
import { syncFolder, writeDurably } from '../ports/media/files.ts';
import { reasonOf, SetupError } from '../setup-error.ts';
import { draftOf, removeAbandonedDrafts } from './drafts.ts';

const CHECKSUM = 'checksum';
/** Above the largest file that the server stores. A damaged header must not fill the memory. */
const MAX_ENTRY_BYTES = 1_000_000_000;

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** A tar file whose last entry is a SHA-256 of all the others. It gets its name only once it is whole and on disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>, signal?: AbortSignal): Promise<void> {
  await removeAbandonedDrafts(file);
  const draft = draftOf(file);
  const pack = tar.pack();
  const add = promisify(({ name, bytes }: Entry, done: (error?: Error | null) => void) =>
    pack.entry({ name, mode: 0o600 }, bytes, done).on('error', done),
  );
  async function fill(): Promise<void> {
    const hash = createHash('sha256');
    for await (const entry of entries) {
      hash.update(entry.name).update(entry.bytes);
      await add(entry);
    }
    await add({ name: CHECKSUM, bytes: Buffer.from(hash.digest('hex')) });
    pack.finalize();
  }
  const filling = fill().catch((error: Error) => pack.destroy(error));
  try {
    await pipeline(pack, (parts) => writeDurably(draft, parts), { signal });
    await rename(draft, file);
    await syncFolder(dirname(file));
  } finally {
    await rm(draft, { force: true });
    await filling;
  }
}

export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  // A failure on either side ends the loop below, with that error.
  pipeline(createReadStream(file, { highWaterMark: 1 << 20 }), extract).catch(() => undefined);
  for await (const entry of extract) {
    if ((entry.header.size ?? 0) > MAX_ENTRY_BYTES) throw new Error('an entry is too large');
    yield { name: entry.header.name, bytes: await buffer(entry) };
  }
}

export async function verifyArchive(file: string): Promise<void> {
  const hash = createHash('sha256');
  let isWhole = false;
  try {
    for await (const { name, bytes } of readArchive(file)) {
      isWhole = name === CHECKSUM && String(bytes) === hash.copy().digest('hex');
      hash.update(name).update(bytes);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw new SetupError(`Cannot read ${file} (${reasonOf(error)}).`);
    isWhole = false;
  }
  if (!isWhole) throw new SetupError(`${file} is damaged, cut short or not a backup. Nothing was changed.`);
}
