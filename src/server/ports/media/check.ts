import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { Settings } from '../../settings.ts';
import { reasonOf } from '../../setup-error.ts';
import type { MediaStore } from './port.ts';

const S3_ADVICE =
  'Check S3_URL, S3_REGION and the keys, which need s3:GetObject, s3:PutObject, s3:DeleteObject and s3:ListBucket.';

async function tryEverything(store: MediaStore): Promise<void> {
  const key = `check-${randomUUID()}`;
  await store.put(key, Buffer.from(key));
  const content = await store
    .read(key)
    .then(text)
    .finally(() => store.remove(key));
  if (content !== key) throw new Error('it returned other bytes than it was given');
  // Without the right to list, S3 answers 403 here.
  if ((await store.sizeOf(key)) !== undefined) throw new Error('it kept a file that was removed');
}

export async function checkMediaStore(store: MediaStore, { S3_URL, DATA_DIR }: Settings): Promise<string> {
  try {
    await tryEverything(store);
    return `Files can be stored, read and removed in ${S3_URL ? 'the bucket' : 'the data folder'}.`;
  } catch (error) {
    const advice = S3_URL ? S3_ADVICE : `Check the space and rights of ${DATA_DIR}.`;
    throw new Error(`The store failed: ${reasonOf((error as Error).cause ?? error)}. ${advice}`);
  }
}
