import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import type { Task } from '../../subprocess/run.ts';
import { type Pixels, shrink } from './encode-photo.ts';

export const run: Task<Buffer, Pixels> = async (buffer) => {
  const { data, width, height } = await decodeHeic({ buffer });
  return shrink(sharp(data, { raw: { width, height, channels: 4 } }));
};
