import { useEffect, useRef } from 'react';
import { faultOfFix } from '../../../../contract/assist.ts';
import type { MessageContent } from '../../../../contract/chat.ts';
import { t } from '../../../../contract/language/words.ts';
import { checkPhotoSize, fitPhoto, LARGEST_PHOTO_PX } from '../../../../contract/media.ts';
import type { Fix } from '../../../ports/device/port.ts';
import { type Action, useAction } from '../../../runtime/action.ts';
import { useEngine, useSession } from '../../../runtime/context.ts';
import { messageOf } from '../../../runtime/errors.ts';
import { useIsOnTop } from '../../../runtime/shown.ts';
import { showToast } from '../../../ui/feedback/toast.ts';
import { createChats } from '../on-device/chats.ts';
import { storedLabelOf } from './location-label.ts';

const SHRINK_FROM_BYTES = 500_000;

async function shrink(photo: Blob): Promise<Blob> {
  const image = await createImageBitmap(photo);
  const { width, height } = fitPhoto(image, LARGEST_PHOTO_PX);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no canvas to draw on');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** No larger than the server keeps, since all that is written after a photo waits for its upload. */
async function photoToSend(photo: Blob): Promise<Blob> {
  checkPhotoSize(photo);
  // What this browser cannot draw, such as a HEIC, is left to the server.
  const shrunk = photo.size > SHRINK_FROM_BYTES ? await shrink(photo).catch(() => undefined) : undefined;
  // A copy of the bytes, since the picked file may be gone by the time there is a signal.
  return shrunk ?? new Blob([await photo.arrayBuffer()], { type: photo.type });
}

/** A poor fix says so, since its coordinates look as exact as any. */
function locationToSend(fix: Fix): MessageContent {
  const fault = faultOfFix(fix, Date.now());
  return { kind: 'location', body: fault ? storedLabelOf(fault, fix.accuracyM) : '', lat: fix.lat, lon: fix.lon };
}

export type Attachment = 'camera' | 'gallery' | 'location';

/** A fix can take ten seconds, so its failure is told wherever the person has gone by then. */
export function useAttach(conversationId: string): Action<[Attachment]> {
  const { device } = useSession();
  const { outbox } = useEngine(createChats);
  const isOnTop = useIsOnTop();
  const isInSight = useRef(isOnTop);
  useEffect(() => {
    isInSight.current = isOnTop;
    return () => {
      isInSight.current = false;
    };
  }, [isOnTop]);

  async function add(what: Attachment): Promise<void> {
    if (what === 'location')
      return outbox.add(conversationId, { content: locationToSend(await device.location.getFix()) });
    const photo = await device.pickPhoto(what);
    if (photo) await outbox.add(conversationId, { photo: await photoToSend(photo) });
  }

  return useAction((what: Attachment) =>
    add(what).catch((error: unknown) => {
      const unsent = what === 'location' ? t('Your location was not sent.') : t('Your photo was not sent.');
      if (!isInSight.current) showToast(`${unsent} ${messageOf(error)}`);
      throw error;
    }),
  );
}
