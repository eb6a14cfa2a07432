import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { writeZip } from '../../src/server/formats/write-zip.ts';

function unpack(zip, max) {
  const { 'more.zip': more, ...files } = unzipSync(zip);
  expect(Object.keys(files).length).toBeLessThanOrEqual(max);
  const own = Object.entries(files).map(([name, bytes]) => `${name}=${strFromU8(bytes)}`);
  return more ? [...own, ...unpack(more, max)] : own;
}

test.for([1, 3, 4, 6, 10])('a ZIP with room for 3 entries still holds all of %i', async (count) => {
  async function* entries() {
    for (const n of range(count)) yield { name: `file-${n}`, input: Readable.from([Buffer.from(`text ${n}`)]) };
  }
  expect(unpack(await buffer(writeZip(entries(), 3)), 3)).toEqual(range(count).map((n) => `file-${n}=text ${n}`));
});
