/** At most `maxBytes` of a stream. Only the part that is filled takes memory, and nothing is copied twice. */
export async function readUpTo(stream: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const bytes = Buffer.allocUnsafeSlow(maxBytes);
  let length = 0;
  for await (const piece of stream) {
    length += piece.copy(bytes, length);
    if (length === maxBytes) break;
  }
  return bytes.subarray(0, length);
}
