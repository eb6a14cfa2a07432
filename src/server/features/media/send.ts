import parseRange from 'range-parser';
import type { Context } from '../../context.ts';
import type { FileAnswer } from '../../http/route.ts';
import { notFound } from '../../not-found.ts';

/** Answers a single byte range too, which players need in order to seek. */
export async function sendStoredFile(
  { media }: Context,
  key: string,
  rangeHeader: string | string[] | undefined,
  fileHeaders: FileAnswer['headers'],
): Promise<FileAnswer> {
  const size = await media.sizeOf(key);
  if (size === undefined) throw notFound('file');
  const headers = { ...fileHeaders, 'accept-ranges': 'bytes' };
  const ranges = parseRange(size, String(rangeHeader ?? ''));
  if (ranges === -1) return { status: 416, headers: { 'content-range': `bytes */${size}` }, content: '' };
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  if (!range) return { headers: { ...headers, 'content-length': size }, content: await media.read(key) };
  return {
    status: 206,
    headers: {
      ...headers,
      'content-length': range.end - range.start + 1,
      'content-range': `bytes ${range.start}-${range.end}/${size}`,
    },
    content: await media.read(key, range),
  };
}
