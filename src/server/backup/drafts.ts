import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { MINUTE_MS } from '../clock.ts';

const DRAFT = /^(.*)\.[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\.part$/;
/** A backup that is under way writes to its draft far more often. */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

/** Where a backup is written until it is whole. */
export const draftOf = (file: string): string => `${file}.${randomUUID()}.part`;

/** A killed backup cannot remove its draft, which holds private data, so the next one in that folder does. */
export async function removeAbandonedDrafts(file: string): Promise<void> {
  const folder = dirname(file);
  // A folder may take files without letting them be listed. One that takes none fails the backup itself.
  for (const name of await readdir(folder).catch(() => [])) {
    const [, target] = DRAFT.exec(name) ?? [];
    if (!target) continue;
    const path = join(folder, name);
    const found = await stat(path).catch(() => undefined);
    if (!found?.isFile() || found.uid !== (process.getuid?.() ?? found.uid)) continue;
    if (target === basename(file) || Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}
