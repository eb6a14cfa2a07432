import * as z from 'zod';
import { MAX_POST_LENGTH, PhotoAlt, type Post, PostText } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { isWithinReach, type Region } from '../../../contract/regions.ts';
import { hasVisibleText } from '../../../contract/values/text.ts';
import type { Device } from '../../ports/device/port.ts';
import type { Saved } from '../../runtime/saved.ts';

/** Unlike `PostContent` it may break the rules, since it is whatever has been typed so far. */
export const Draft = z.object({
  /** Given when Post is tapped, so that trying again after a lost reply makes no second post. */
  id: z.string(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  photoAlt: z.string(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  businessId: z.string().nullable(),
  /** Where its place was chosen, and once it has been sent, where it goes. */
  regionId: z.string().nullable().default(null),
  /** Post or Save was tapped, and the server has not confirmed it. */
  isSent: z.boolean().default(false),
  /** Sent as a new post, not as an edit. */
  isNew: z.boolean().default(false),
  /** Uploaded for this draft. A post's own photo goes when the post is deleted. */
  isPhotoNew: z.boolean().default(false),
});
export type Draft = z.infer<typeof Draft>;

export const NO_PLACE = { placeName: null, lat: null, lon: null, businessId: null };
export const NO_PHOTO = { photoUrl: null, photoAlt: '' };
export const EMPTY_DRAFT: Draft = Draft.parse({ id: '', text: '', ...NO_PHOTO, ...NO_PLACE });

export const NEW_POST = '/compose';
export const screenOf = (postId: string): string => `${NEW_POST}/${postId}`;

export function withoutPostedPhoto(draft: Draft): Draft {
  return draft.isPhotoNew ? draft : { ...draft, ...NO_PHOTO };
}

export function isPlaceElsewhere({ placeName, lat, lon, regionId }: Draft, region: Region): boolean {
  if (placeName === null) return false;
  return regionId ? regionId !== region.id : lat !== null && lon !== null && !isWithinReach(region, { lat, lon });
}

export function isStoredAs(draft: Draft, post: Post): boolean {
  const isSamePlace =
    draft.businessId === post.businessId && (draft.businessId !== null || draft.placeName === post.placeName);
  const isSamePhoto = draft.photoUrl === post.photoUrl && draft.photoAlt.trim() === post.photoAlt;
  return draft.text.trim() === post.text && isSamePlace && isSamePhoto;
}

/** Why the button is disabled, if it is. */
export function whyNotReady(
  draft: Draft,
  now: { isOnline: boolean; isSuspended: boolean; hasWaitingPhoto: boolean },
): string | undefined {
  if (now.isSuspended) return t('You can post again when your suspension ends.');
  if (!now.isOnline) return t('You can post once you are back online.');
  if (!hasVisibleText(draft.text)) return t('Write a few words first.');
  if (!PostText.safeParse(draft.text).success)
    return t('Shorten the text to {max} characters first.', { max: MAX_POST_LENGTH });
  if (!PhotoAlt.safeParse(draft.photoAlt).success) return t('Shorten the photo’s description first.');
  return now.hasWaitingPhoto ? t('Wait until the photo is added, or remove it.') : undefined;
}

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

/** Hands over a photo that outlived the app, with the screen of the draft that it was taken for. */
export function watchForRestoredPhoto(
  { saved, device }: Camera,
  onRestored: (screen: string, photo: Blob) => Promise<void>,
): () => void {
  return device.onPhotoRestored(async (photo) => {
    const screen = await saved.get(CAMERA_KEY, z.string());
    if (!screen) return;
    await onRestored(screen, photo);
    await saved.remove(CAMERA_KEY);
  });
}
