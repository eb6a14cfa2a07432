import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession } from '../../../runtime/context.ts';
import { useObjectUrl } from '../../../runtime/object-url.ts';
import { loadPicture } from './pictures.ts';
import './guide.css';

/** Keeps its place, as a blank tile, while it loads or when it cannot. */
export function GuidePicture({ url, alt = '' }: { url: string | undefined; alt?: string }): ReactNode {
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['guide-picture', url],
    queryFn: () => (url === undefined ? null : loadPicture(session, url)),
    staleTime: Number.POSITIVE_INFINITY,
  });
  const source = useObjectUrl(data ?? undefined);
  if (!source) return <span className="guide-picture guide-picture-blank tiled" />;
  return <img className="guide-picture" src={source} alt={alt} />;
}
