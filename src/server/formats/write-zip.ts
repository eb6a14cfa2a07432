import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';

/** A ZIP counts its entries in 16 bits, and client-zip writes the wider count only past 4 GB. */
const MAX_ENTRIES = 65_000;

export interface ZipEntry {
  name: string;
  input: string | AsyncIterable<Uint8Array>;
}

async function* nestingTheRest(
  entries: AsyncIterator<ZipEntry>,
  max: number,
  first?: ZipEntry,
): AsyncGenerator<ZipEntry> {
  let entry: ZipEntry | undefined = first ?? (await entries.next()).value;
  for (let count = 0; entry && count < max; count++) {
    yield entry;
    entry = (await entries.next()).value;
  }
  if (entry) yield { name: 'more.zip', input: makeZip(nestingTheRest(entries, max, entry)) };
}

/** Streams the entries. Those past `max` go into a `more.zip` inside it, and so on. */
export function writeZip(entries: AsyncGenerator<ZipEntry>, max = MAX_ENTRIES): Readable {
  // client-zip leaves its source open when the download is cut off.
  return Readable.from(makeZip(nestingTheRest(entries, max))).once('close', () => void entries.return(undefined));
}
