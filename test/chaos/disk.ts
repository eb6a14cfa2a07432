import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SIZE_MB = 400;

/** A small file system in memory, so that filling it harms nothing else. Only root can mount one, and so fill it. */
export function openSmallDisk() {
  const path = mkdtempSync(join(tmpdir(), 'travel-disk-'));
  const filler = join(path, 'filler');
  const isMounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${SIZE_MB}m`, 'chaos', path]).status === 0;

  /** Takes what is free, and is called again to take what has been freed since. */
  async function fill() {
    const file = await open(filler, 'a');
    try {
      for (let written = 0; written < SIZE_MB; written++) await file.appendFile(Buffer.alloc(2 ** 20));
    } catch (error) {
      if (error.code !== 'ENOSPC') throw error;
    } finally {
      await file.close();
    }
  }

  return {
    path,
    filler,
    fill: isMounted ? fill : undefined,
    free: () => rm(filler),
    close() {
      if (isMounted) spawnSync('umount', ['--lazy', path]);
      rmSync(path, { recursive: true, force: true });
    },
  };
}
