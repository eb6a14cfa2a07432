import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { closeContext, openContext } from '../../src/server/create.ts';
import { readSettings } from '../../src/server/settings.ts';
import { runCommand } from '../support/cli.ts';
import { hasSeaweed, startSeaweed } from '../support/seaweed.ts';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'travel-media-'));
let seaweed = null;
beforeAll(async () => {
  if (hasSeaweed) seaweed = await startSeaweed();
});
afterAll(async () => {
  await seaweed?.stop();
  rmSync(DATA_DIR, { recursive: true });
});

async function doctor(environment) {
  const { stdout } = await runCommand(['doctor', '--json'], { DATA_DIR, ...environment });
  const { ok, detail } = JSON.parse(stdout).items.find(({ name }) => name === 'Media store');
  return ok || detail;
}

describe.for(hasSeaweed ? ['files', 'S3'] : ['files'])('the store on %s', (kind) => {
  const environment = () => (kind === 'S3' ? seaweed.environment : {});
  let store = null;
  beforeAll(async () => {
    const ctx = await openContext(readSettings({ DATA_DIR, ...environment() }));
    store = ctx.media;
    return () => closeContext(ctx);
  });
  const read = async (key, range = undefined) => buffer(await store.read(key, range));

  test.for([
    ['nothing', Buffer.alloc(0)],
    ['text that compresses well', Buffer.from('<svg></svg>'.repeat(5000))],
    ['9 MB of noise', randomBytes(9_000_000)],
  ])('returns %s as it was stored', async ([, bytes]) => {
    const key = `${randomUUID()}.1`;
    await store.put(key, bytes);
    expect(await store.sizeOf(key)).toBe(bytes.length);
    expect((await read(key)).equals(bytes)).toBe(true);
  });

  test('reads a range with both of its ends', async () => {
    await store.put('digits', Buffer.from('0123456789'));
    expect(String(await read('digits', { start: 2, end: 5 }))).toBe('2345');
    expect(String(await read('digits', { start: 9, end: 9 }))).toBe('9');
  });

  test('replaces a file whole, and removes it as often as it is asked to', async () => {
    await store.put('twice', Buffer.from('the longer first one'));
    await store.put('twice', Buffer.from('second'));
    expect(String(await read('twice'))).toBe('second');
    await store.remove('twice');
    await store.remove('twice');
    expect(await store.sizeOf('twice')).toBeUndefined();
    await expect(read('twice')).rejects.toThrow();
  });

  test('passes the doctor’s check', async () => expect(await doctor(environment())).toBe(true));
});

test.skipIf(!hasSeaweed)('a bucket is closed to wrong keys, and an outage is never taken for a lost file', async () => {
  const { environment } = seaweed;
  expect((await fetch(`${environment.S3_URL}/ready`)).status).toBe(403);
  expect(await doctor({ ...environment, S3_SECRET_ACCESS_KEY: 'wrong' })).toMatch(/403 SignatureDoesNotMatch.*S3_URL/);

  const ctx = await openContext(readSettings({ DATA_DIR, ...environment }));
  await seaweed.halt();
  await expect(ctx.media.sizeOf('ready')).rejects.toMatchObject({ status: 503, code: 'store_unavailable' });
  await closeContext(ctx);
  expect(await doctor(environment)).toContain('ECONNREFUSED');
});

test('half of the S3 settings is refused', () => {
  expect(() => readSettings({ S3_URL: 'https://s3.example.org/media' })).toThrow('S3_ACCESS_KEY_ID is needed');
});
