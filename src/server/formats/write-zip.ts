import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  input: Readable;
}

/** Streams the entries, asking for each once the last is written. They are stored as they are, since most are photos. */
export function writeZip(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const cutOff = new AbortController();
  output.once('close', () => cutOff.abort());
  zip.on('error', (error: Error) => output.destroy(error));
  async function fill(): Promise<void> {
    for await (const { name, input } of entries) {
      zip.addReadStream(input, name, { compress: false });
      await finished(input, { signal: cutOff.signal });
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
