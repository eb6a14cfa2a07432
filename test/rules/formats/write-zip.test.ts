import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { writeZip } from '../../../src/server/formats/write-zip.ts';

const entry = (n) => ({ name: `file-${n}`, input: Readable.from([Buffer.from(`text ${n}`)]) });

test('a ZIP holds every entry, in a thorough run more than 16 bits can count', async () => {
  const count = process.env.THOROUGH ? 65_540 : 100;
  async function* entries() {
    for (let n = 0; n < count; n++) yield entry(n);
  }
  const files = unzipSync(await buffer(writeZip(entries())));
  expect(Object.keys(files)).toHaveLength(count);
  expect(strFromU8(files[`file-${count - 1}`])).toBe(`text ${count - 1}`);
});

test('a file that cannot be read fails the download', async () => {
  async function* entries() {
    yield entry(0);
    yield {
      name: 'lost',
      input: new Readable({
        read() {
          this.destroy(new Error('away'));
        },
      }),
    };
  }
  await expect(buffer(writeZip(entries()))).rejects.toThrow('away');
});

test('a download that is cut off lets go of its source', async () => {
  const source = new EventTarget();
  async function* entries() {
    try {
      yield {
        name: 'endless',
        input: new Readable({
          read() {
            this.push(Buffer.alloc(1000));
          },
        }),
      };
    } finally {
      source.dispatchEvent(new Event('closed'));
    }
  }
  const closed = once(source, 'closed');
  const zip = writeZip(entries());
  await once(zip, 'readable');
  zip.destroy();
  await expect(closed).resolves.toHaveLength(1);
});
