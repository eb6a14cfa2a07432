import * as z from 'zod';
import type { Device } from '../../ports/device/port.ts';
import { draftKeyOf } from '../../runtime/draft.ts';
import type { Saved } from '../../runtime/saved.ts';

/** Unlike `PostContent` it may break the rules, since it is whatever has been typed so far. */
export const Draft = z.object({
  /** Made at the first change, so that posting again after a lost reply makes no second post. */
  id: z.string(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  photoAlt: z.string(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  businessId: z.string().nullable(),
});
export type Draft = z.infer<typeof Draft>;

export const NO_PLACE = { placeName: null, lat: null, lon: null, businessId: null };
export const EMPTY_DRAFT: Draft = { id: '', text: '', photoUrl: null, photoAlt: '', ...NO_PLACE };

/** A photo that is on the device and not yet uploaded, kept under the address of its Compose screen. */
export const WaitingPhoto = z.instanceof(Blob).nullable();
export const waitingPhotoKey = (screen: string): string => `photo ${screen}`;

const CAMERA_KEY = 'camera opened by';

interface Camera {
  saved: Saved;
  device: Pick<Device, 'pickPhoto' | 'onPhotoRestored'>;
}

/** Notes which screen is waiting, since the system may end the app to make room for the camera. */
export async function pickPhotoFor(
  { saved, device }: Camera,
  screen: string,
  source: 'camera' | 'gallery',
): Promise<Blob | undefined> {
  saved.set(CAMERA_KEY, screen).catch(() => undefined);
  try {
    const photo = await device.pickPhoto(source);
    return photo && new Blob([await photo.arrayBuffer()], { type: photo.type });
  } finally {
    saved.remove(CAMERA_KEY).catch(() => undefined);
  }
}

/** Puts a photo that outlived the app back in the draft that it was taken for, and names that draft's screen. */
export function watchForRestoredPhoto({ saved, device }: Camera, onRestored: (screen: string) => void): () => void {
  return device.onPhotoRestored(async (photo) => {
    const screen = await saved.get(CAMERA_KEY, z.string());
    if (!screen) return;
    await saved.set(draftKeyOf(waitingPhotoKey(screen)), photo);
    await saved.remove(CAMERA_KEY);
    onRestored(screen);
  });
}
