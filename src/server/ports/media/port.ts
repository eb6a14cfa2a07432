import type { Readable } from 'node:stream';

export interface ByteRange {
  start: number;
  /** Included. */
  end: number;
}

/** Keys are made by the server, from letters, digits, dots and dashes. */
export interface MediaStore {
  /** Resolves once the file is whole and on disk. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  sizeOf(key: string): Promise<number | undefined>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
}
