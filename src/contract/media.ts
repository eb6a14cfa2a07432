import * as z from 'zod';
import { ById, endpoint, FileReply, queryNumber } from './endpoint.ts';
import { msg } from './language/words.ts';
import { invalid } from './problem.ts';

const MAX_PHOTO_BYTES = 25_000_000;
export const MAX_PHOTO_PIXELS = 120_000_000;
/** The longest side of each stored copy of a photo of the usual shape, smallest first. */
export const PHOTO_SIZES_PX = [480, 960, 1600] as const;
export const LARGEST_PHOTO_PX = Math.max(...PHOTO_SIZES_PX);

/** Of a copy's size. It keeps the largest within what every browser's canvas can hold. */
const LONGEST_MULTIPLE = 10;

export interface PhotoSize {
  width: number;
  height: number;
}

/** The copy for a size. A long picture, such as a screenshot of a whole page, keeps half of `px` across, to stay readable. */
export function fitPhoto({ width, height }: PhotoSize, px: number): PhotoSize {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const scale = Math.min(1, Math.max(px / long, px / 2 / short), (LONGEST_MULTIPLE * px) / long);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

const MEDIA_PREFIX = '/api/media/';
export const MediaUrl = z
  .string()
  .regex(/^\/api\/media\/[\w-]{1,64}$/, { error: msg('Use the address that the upload returned.') });

export function mediaUrl(id: string): string {
  return MEDIA_PREFIX + id;
}

export function mediaIdOf(url: string): string {
  return url.slice(MEDIA_PREFIX.length);
}

/** Spares an upload that the server would refuse. */
export function checkPhotoSize({ size }: Blob): void {
  if (size > MAX_PHOTO_BYTES)
    throw invalid('file', msg('A photo can be at most {megabytes} MB.', { megabytes: MAX_PHOTO_BYTES / 1e6 }));
}

export const Photo = z.object({
  url: MediaUrl,
  width: z.number(),
  height: z.number(),
  /** Its main colour, to show while it loads. */
  colour: z.string(),
});
export type Photo = z.infer<typeof Photo>;

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo, private to its uploader until it is attached to something',
    access: 'user',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    reply: Photo,
  }),
  read: endpoint({
    method: 'GET',
    path: '/media/:id',
    summary: 'Read a file; `size` picks the smallest copy of a photo whose longest side is at least that',
    access: 'optional',
    params: ById,
    query: z.object({ size: queryNumber(z.number().positive()).optional() }),
    reply: FileReply,
  }),
};
