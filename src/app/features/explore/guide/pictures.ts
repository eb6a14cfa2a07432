import { difference } from 'es-toolkit';
import * as z from 'zod';
import { mediaApi, mediaIdOf, PHOTO_SIZES_PX } from '../../../../contract/media.ts';
import type { Session } from '../../../runtime/session.ts';

const Picture = z.instanceof(Blob);
const keyOf = (url: string): string => `guide-picture ${url}`;

function download({ api }: Session, url: string): Promise<Blob> {
  return api(mediaApi.read, { params: { id: mediaIdOf(url) }, query: { size: PHOTO_SIZES_PX[1] } });
}

/** The saved copy if there is one. A draft's pictures need an editor's token, which an `img` cannot send. */
export async function loadPicture(session: Session, url: string): Promise<Blob> {
  return (await session.savedShared.get(keyOf(url), Picture).catch(() => undefined)) ?? download(session, url);
}

/** Makes these the region's saved pictures. */
export async function savePictures(session: Session, regionId: string, urls: string[]): Promise<void> {
  const { savedShared } = session;
  const listKey = `guide-pictures ${regionId}`;
  const before = (await savedShared.get(listKey, z.array(z.string()))) ?? [];
  for (const url of difference(before, urls)) await savedShared.remove(keyOf(url));
  await savedShared.set(listKey, urls);
  for (const url of urls)
    if (!(await savedShared.get(keyOf(url), Picture))) await savedShared.set(keyOf(url), await download(session, url));
}
