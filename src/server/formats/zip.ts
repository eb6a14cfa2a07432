import { sumBy } from 'es-toolkit';
import { type Entry, fromBufferPromise } from 'yauzl';
import { t } from '../../contract/language/words.ts';
import { Problem } from '../../contract/problem.ts';
import { badFile } from './bad-file.ts';

const MAX_ENTRIES = 5_000;
const MAX_UNPACKED_BYTES = 200_000_000;
/** Spreadsheets and map files shrink about 20 times; only filler shrinks this much. */
const MAX_RATIO = 200;
const ANY_RATIO_BELOW_BYTES = 5_000_000;

export interface Zip {
  names: string[];
  read(name: string): AsyncIterable<Buffer>;
}

export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

function refuseDamaged(error: unknown): never {
  throw error instanceof Problem ? error : badFile(t('The file is damaged or cut short. Save it again.'));
}

async function open(bytes: Buffer): Promise<Zip> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MAX_ENTRIES) throw badFile(t('The file holds more than {most} parts.', { most: MAX_ENTRIES }));
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
  const allowedBytes = Math.min(MAX_UNPACKED_BYTES, Math.max(ANY_RATIO_BELOW_BYTES, bytes.length * MAX_RATIO));
  const unpacked = new Set<Entry>();

  return {
    names: [...entries.keys()],
    async *read(name) {
      const entry = entries.get(name);
      if (!entry) throw badFile(t('The file lacks its part {name}. Save it again.', { name }));
      // yauzl stops a part that outgrows its stated size, so that size can be trusted.
      unpacked.add(entry);
      if (sumBy([...unpacked], ({ uncompressedSize }) => uncompressedSize) > allowedBytes) {
        throw badFile(
          t('The file unpacks to more than {megabytes} MB, the limit for its size.', {
            megabytes: Math.floor(allowedBytes / 1e6),
          }),
        );
      }
      try {
        yield* await zip.openReadStreamPromise(entry);
      } catch (error) {
        refuseDamaged(error);
      }
    },
  };
}

/** Unpacks only the parts that are asked for, and no more in all than an honest file would hold. */
export function openZip(bytes: Buffer): Promise<Zip> {
  return open(bytes).catch(refuseDamaged);
}
