import { limitAsync } from 'es-toolkit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { msg, type Words } from '../../../contract/language/words.ts';
import {
  fitPhoto,
  LARGEST_PHOTO_PX,
  MAX_PHOTO_PIXELS,
  PHOTO_SIZES_PX,
  type PhotoSize,
} from '../../../contract/media.ts';
import { fieldProblem, type Problem } from '../../../contract/problem.ts';
import { runInSubprocess } from '../../subprocess/run.ts';

const FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif']);
/** All that a JPEG can have. A decoder's memory grows with the length of a row. */
const MAX_SIDE_PX = 65_535;
const LIGHT_SIDE_PX = 16_384;
const LIGHT_PIXELS = 13_000_000;
const perform = <Result>(work: () => Promise<Result>): Promise<Result> => work();
/** Bounds memory, and leaves two of Node's four worker threads free for tokens, passwords and files. */
const inTurn = limitAsync(perform, 2);
/** Subprocesses take seconds, so they have turns of their own, and a plain photo waits for none of them. */
const apart = limitAsync(perform, 2);
const alone = limitAsync(perform, 1);
sharp.cache(false);
// Even reading an SVG's size parses all of its XML.
sharp.block({ operation: ['VipsForeignLoadSvgBuffer', 'VipsForeignLoadTiffBuffer'] });

export interface Pixels {
  data: Buffer;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

export interface EncodedPhoto {
  /** One JPEG for each of `PHOTO_SIZES_PX`. */
  copies: Buffer[];
  width: number;
  height: number;
  colour: string;
}

function refuse(message: Words, status = 400): Problem {
  return fieldProblem(status, status === 413 ? 'too_large' : 'bad_photo', 'file', message);
}

function fitWithin(image: Sharp, size: PhotoSize, px: number): Sharp {
  return image.resize({ ...fitPhoto(size, px), fit: 'fill' });
}

export async function shrink(image: Sharp): Promise<Pixels> {
  return fitWithin(image, (await image.metadata()).autoOrient, LARGEST_PHOTO_PX)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

export function decodeWithSharp(bytes: Buffer): Promise<Pixels> {
  return shrink(sharp(bytes, { autoOrient: true, failOn: 'truncated' }));
}

/** A plain JPEG or PNG is read a strip at a time. Others can take 8 bytes a pixel, however small the file. */
function isHeavy({ format, isProgressive, depth, width, height }: Metadata): boolean {
  const isPlain = ['jpeg', 'png'].includes(format) && !isProgressive && depth === 'uchar';
  return Math.max(width, height) > LIGHT_SIDE_PX || (!isPlain && width * height > LIGHT_PIXELS);
}

function decodeInTurn(bytes: Buffer, facts: Metadata): Promise<Pixels> {
  // sharp reads a HEIC's size but cannot decode it.
  const isHeic = facts.compression === 'hevc';
  if (!isHeic && !isHeavy(facts)) return inTurn(() => decodeWithSharp(bytes));
  const decoder = isHeic ? new URL('./decode-heic', import.meta.url) : new URL('./decode-heavy', import.meta.url);
  const work = (): Promise<Pixels> => apart(() => runInSubprocess<Buffer, Pixels>(decoder, bytes));
  return isHeavy(facts) ? alone(work) : work();
}

async function decode(bytes: Buffer): Promise<Pixels> {
  const facts =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => undefined));
  if (!facts || !FORMATS.has(facts.format))
    throw refuse(msg('That file is not a photo. Use a JPEG, PNG, WebP or HEIC picture.'));
  if (facts.width * facts.height > MAX_PHOTO_PIXELS) {
    throw refuse(msg('The photo is larger than the limit of {max} megapixels.', { max: MAX_PHOTO_PIXELS / 1e6 }), 413);
  }
  if (Math.max(facts.width, facts.height) > MAX_SIDE_PX) {
    throw refuse(
      msg('A side of the photo is longer than the limit of {max, number} pixels.', { max: MAX_SIDE_PX }),
      413,
    );
  }
  return decodeInTurn(bytes, facts).catch(() => Promise.reject(refuse(msg('The photo is damaged or cut short.'))));
}

/** Only the upright pixels are carried over, so no copy holds a position or any other metadata. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  const { data, info } = await decode(bytes);
  const { width, height, channels } = info;
  const image = (): Sharp => sharp(data, { raw: { width, height, channels } });
  const [dot, ...copies] = await Promise.all([
    inTurn(() => image().resize(1, 1, { fit: 'fill' }).toColourspace('srgb').raw().toBuffer()),
    ...PHOTO_SIZES_PX.map((px) => inTurn(() => fitWithin(image(), info, px).jpeg({ quality: 80 }).toBuffer())),
  ]);
  return { copies, width, height, colour: `#${dot.toString('hex', 0, 3)}` };
}
