import { useQuery } from '@tanstack/react-query';
import { mediaApi, mediaIdOf } from '../../../../contract/media.ts';
import { useSession } from '../../../runtime/context.ts';
import { useObjectUrl } from '../../../runtime/object-url.ts';
import type { Session } from '../../../runtime/session.ts';
import { createChats } from './chats.ts';
import { photosKeyOf, SavedPhoto } from './copies.ts';

interface WantedPhoto {
  conversationId: string;
  url: string;
  size?: number;
}

async function readPhoto(session: Session, { conversationId, url, size }: WantedPhoto): Promise<Blob> {
  const { api, saved } = session;
  const key = `${photosKeyOf(conversationId)}${url} ${size ?? 'whole'}`;
  const copy = await saved.get(key, SavedPhoto).catch(() => undefined);
  if (copy) return copy.photo;
  const photo = await api(mediaApi.read, { params: { id: mediaIdOf(url) }, query: { size } });
  // The chat may have been lost, or the photo removed, while it was on its way.
  const { messages } = session.engine(createChats).timelineOf(conversationId).state.get();
  if (messages.some(({ body }) => body === url)) saved.set(key, { conversationId, photo }).catch(() => undefined);
  return photo;
}

/** A photo that was seen once is kept with its chat, and needs no signal afterwards. */
export function useChatPhoto(wanted: WantedPhoto, enabled = true): { source: string | undefined; isError: boolean } {
  const session = useSession();
  const { data, isError } = useQuery({
    queryKey: ['chat photo', wanted],
    queryFn: () => readPhoto(session, wanted),
    staleTime: Number.POSITIVE_INFINITY,
    enabled,
  });
  return { source: useObjectUrl(data), isError };
}
