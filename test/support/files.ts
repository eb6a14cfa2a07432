import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { mediaApi } from '../../src/contract/media.ts';

/** Public photos, maps and exports that are not part of the project. Tests that need them skip without. */
const REAL_DATA = process.env.REAL_DATA_DIR ?? '';

export const hasRealData = existsSync(REAL_DATA);
export const realFile = (name) => join(REAL_DATA, name);

/** Upright, it is 200 wide and 300 high with a white top half. It is stored on its side, with a position. */
export async function sidewaysPhoto() {
  const white = { create: { width: 150, height: 200, channels: 3, background: 'white' } };
  return sharp({ create: { width: 300, height: 200, channels: 3, background: 'navy' } })
    .composite([{ input: white, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 8/1 44/1' } })
    .jpeg()
    .toBuffer();
}

export async function photoBlob() {
  return new Blob([await sidewaysPhoto()], { type: 'image/jpeg' });
}

export const uploadPhoto = async (person) => (await person.api(mediaApi.upload, { file: await photoBlob() })).url;
