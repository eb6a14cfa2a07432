import { existsSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';

const IN_MEMORY = '/dev/shm';
/** A container's is often tiny, and a server keeps up to 2 GB of its disk in reserve. */
const ROOM_BYTES = 4e9;

function hasRoom() {
  if (!existsSync(IN_MEMORY)) return false;
  const { bavail, bsize } = statfsSync(IN_MEMORY);
  return bavail * bsize > ROOM_BYTES;
}

/** For a test's databases. In memory, syncing and making files cost next to nothing. */
export const QUICK_FOLDER = hasRoom() ? IN_MEMORY : tmpdir();
