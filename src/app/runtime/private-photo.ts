import { useQuery } from '@tanstack/react-query';
import { mediaApi, mediaIdOf } from '../../contract/media.ts';
import { useSession } from './context.ts';
import { useObjectUrl } from './object-url.ts';

/** A photo that is not public needs a token, which an `img` cannot send. */
export function usePrivatePhoto(url: string, size: number | undefined, enabled = true): string | undefined {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: ['photo', url, size],
    queryFn: () => api(mediaApi.read, { params: { id: mediaIdOf(url) }, query: { size } }),
    staleTime: Number.POSITIVE_INFINITY,
    enabled,
  });
  return useObjectUrl(data);
}
