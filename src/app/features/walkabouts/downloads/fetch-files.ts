import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { msg } from '../../../../contract/language/words.ts';
import { mediaApi, mediaIdOf } from '../../../../contract/media.ts';
import { conflict } from '../../../../contract/problem.ts';
import { STOP_PICTURE_PX, type WalkFile } from '../../../../contract/walkabouts.ts';
import type { Session } from '../../../runtime/session.ts';

/** Stores each file under its hash, so what an earlier attempt or version brought is not fetched again. */
export async function fetchFiles(
  { api, device }: Session,
  wanted: WalkFile[],
  { signal, onBytes }: { signal?: AbortSignal; onBytes?(doneBytes: number): void } = {},
): Promise<void> {
  const files = await device.files();
  const stored = new Set(await files.names());
  let doneBytes = 0;
  for (const file of wanted) {
    signal?.throwIfAborted();
    if (!stored.has(file.sha256)) {
      // A damaged copy in the browser's cache must not come back at each try.
      const input = { params: { id: mediaIdOf(file.url) }, query: { size: STOP_PICTURE_PX }, signal, fresh: true };
      const content = await api(mediaApi.read, input);
      if (bytesToHex(sha256(new Uint8Array(await content.arrayBuffer()))) !== file.sha256)
        throw conflict('damaged', msg('A file was damaged on its way here. Try again.'));
      await files.write(file.sha256, content);
    }
    doneBytes += file.sizeBytes;
    onBytes?.(doneBytes);
  }
}
