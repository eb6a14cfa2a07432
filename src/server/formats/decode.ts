import { pipeline } from 'node:stream';
import { DecodeStream } from 'encoding-sniffer';
import { range } from 'es-toolkit';

const PIECE_BYTES = 65_536;

/** A whole file, or a part of an archive as it is unpacked. */
export type Bytes = Buffer | AsyncIterable<Buffer>;

/** Text a piece at a time, so that a reader can refuse a file without ever holding all of it. */
export function decodePieces(bytes: Bytes, defaultEncoding = 'utf-8'): AsyncIterable<string> {
  const pieces = Buffer.isBuffer(bytes)
    ? range(0, bytes.length, PIECE_BYTES).map((from) => bytes.subarray(from, from + PIECE_BYTES))
    : bytes;
  // A failure reaches the reader through the stream itself.
  return pipeline(pieces, new DecodeStream({ defaultEncoding }), () => undefined);
}
