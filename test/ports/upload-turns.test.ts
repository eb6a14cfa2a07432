import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { test } from '../support/api.ts';
import { uploadPhoto } from '../support/files.ts';

const decoder = vi.hoisted(() => ({ beforeDecoding: async () => undefined }));
vi.mock('../../src/server/features/media/encode-photo.ts', async (original) => {
  const real: { encodePhoto(bytes: Buffer): Promise<unknown> } = await original();
  return { ...real, encodePhoto: (bytes) => decoder.beforeDecoding().then(() => real.encodePhoto(bytes)) };
});

function createHold() {
  let letGo = () => undefined;
  const held = new Promise<void>((resolve) => {
    letGo = () => void resolve();
  });
  return { wait: vi.fn(() => held), letGo };
}

test('one user’s slow photos hold up nobody else’s, and a slow store holds up no decoding', async ({ world }) => {
  const [tourist, patient] = [await world.person(), await world.person()];
  const [slowDecoding, slowStore] = [createHold(), createHold()];
  decoder.beforeDecoding = slowDecoding.wait;
  const holiday = Promise.all(range(10).map(() => uploadPhoto(tourist)));
  await expect.poll(() => slowDecoding.wait, { timeout: 20_000 }).toHaveBeenCalled();
  decoder.beforeDecoding = async () => undefined;
  await uploadPhoto(patient);

  const { put } = world.ctx.media;
  const waiting = new Set();
  world.ctx.media.put = (key, bytes) => {
    waiting.add(key.split('-')[0]);
    return slowStore.wait().then(() => put(key, bytes));
  };
  expect(slowDecoding.wait).toHaveBeenCalledOnce();
  slowDecoding.letGo();
  await expect.poll(() => waiting.size, { timeout: 20_000 }).toBe(10);
  slowStore.letGo();
  expect(await holiday).toHaveLength(10);
});
