import { randomUUID } from 'node:crypto';
import { open, rm, stat, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { groupBy, sumBy } from 'es-toolkit';

const RESERVED_SHARE = 1 / 20;
const MAX_RESERVED_BYTES = 2e9;
const CHECK_EVERY_BYTES = 1_000_000;

/** So many more bytes, on the disk that has this file or folder. */
export interface Need {
  path: string;
  bytes: number;
}

const diskOf = async (path: string): Promise<number> => (await stat(path)).dev;

export async function isSameDisk(one: string, other: string): Promise<boolean> {
  return (await diskOf(one)) === (await diskOf(other));
}

/** The end of a disk is kept for the database, so that whatever is uploaded or imported, help can still be called. */
export async function hasRoom(...needs: Need[]): Promise<boolean> {
  const placed = await Promise.all(needs.map(async (need) => ({ ...need, disk: await diskOf(need.path) })));
  const onDisk = groupBy(placed, ({ disk }) => disk);
  for (const { path, disk } of placed) {
    const { bavail, blocks, bsize } = await statfs(path);
    const left = bavail * bsize - sumBy(onDisk[disk] ?? [], ({ bytes }) => bytes);
    if (left < Math.min(blocks * bsize * RESERVED_SHARE, MAX_RESERVED_BYTES)) return false;
  }
  return true;
}

/** Passes on what is being written to `path`, and throws the refusal before that would eat into the reserve. */
export async function* whileThereIsRoom(
  path: string,
  pieces: AsyncIterable<Uint8Array>,
  refusal: () => Error,
): AsyncGenerator<Uint8Array> {
  let allowed = 0;
  for await (const piece of pieces) {
    if (piece.length > allowed) {
      allowed = Math.max(piece.length, CHECK_EVERY_BYTES);
      if (!(await hasRoom({ path, bytes: allowed }))) throw refusal();
    }
    allowed -= piece.length;
    yield piece;
  }
}

/**
 * Lends an empty private file, which subprocesses can open too. On Linux it has no name in any folder, so not even a
 * crash leaves it behind. Elsewhere that is left to the system's cleaning of its temporary folder.
 */
export async function withScratchFile<Result>(use: (path: string) => Promise<Result>): Promise<Result> {
  const named = join(tmpdir(), `travel-assistant-${randomUUID()}`);
  const file = await open(named, 'wx+', 0o600);
  try {
    const openFiles = `/proc/${process.pid}/fd`;
    // They belong to root where the process was given capabilities.
    const owner = (await stat(openFiles).catch(() => undefined))?.uid;
    if (owner === undefined || owner !== process.getuid?.()) return await use(named);
    await rm(named);
    return await use(`${openFiles}/${file.fd}`);
  } finally {
    await file.close();
    await rm(named, { force: true });
  }
}
