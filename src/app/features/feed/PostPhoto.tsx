import { imageOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import type { Post } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { fitPhoto, PHOTO_SIZES_PX } from '../../../contract/media.ts';
import { useIsOnline, useServices, useUser } from '../../runtime/context.ts';
import { useObjectUrl } from '../../runtime/object-url.ts';
import { usePrivatePhoto } from '../../runtime/private-photo.ts';
import { Icon } from '../../ui/controls/Icon.tsx';

/** Taller or wider photos are cropped, and a tap shows them whole. */
const SHAPE = { tallest: 4 / 5, widest: 2 };
const CARD_WIDTH = 'min(100vw - 32px, 34rem)';

interface PostPhotoProps {
  post: Post;
  fit: 'card' | 'thumbnail' | 'whole';
}

/** The browser keeps photos but must ask before showing one, which it cannot do offline. This reads its copy anyway. */
async function readCached(addresses: string[]): Promise<Blob | undefined> {
  for (const address of addresses) {
    const response = await fetch(address, { cache: 'force-cache' }).catch(() => undefined);
    if (response?.ok) return response.blob();
  }
  return undefined;
}

function PublicImage({ post, fit, alt }: PostPhotoProps & { alt: string }): ReactNode {
  const { serverUrl } = useServices();
  const [failure, setFailure] = useState<{ cached?: Blob }>();
  const cachedUrl = useObjectUrl(failure?.cached);
  if (failure) return cachedUrl ? <img src={cachedUrl} alt={alt} /> : <Icon icon={imageOutline} />;

  const { width = 1, height = 1 } = post.photo ?? {};
  const addressOf = (size: number): string => `${serverUrl}${post.photoUrl}?size=${size}`;
  const widthAt = (size: number): number => fitPhoto({ width, height }, size).width;
  return (
    <img
      loading="lazy"
      decoding="async"
      // Asks as `fetch` does, since the cached copy varies by the Origin header.
      crossOrigin={serverUrl === location.origin ? undefined : 'anonymous'}
      sizes={{ card: CARD_WIDTH, thumbnail: '64px', whole: '100vw' }[fit]}
      srcSet={PHOTO_SIZES_PX.map((size) => `${addressOf(size)} ${widthAt(size)}w`).join(', ')}
      alt={alt}
      onError={async () => setFailure({ cached: await readCached(PHOTO_SIZES_PX.map(addressOf).reverse()) })}
    />
  );
}

function PrivateImage({ url, alt }: { url: string; alt: string }): ReactNode {
  const source = usePrivatePhoto(url, PHOTO_SIZES_PX[1]);
  return source && <img src={source} alt={alt} />;
}

export function PostPhoto({ post, fit }: PostPhotoProps): ReactNode {
  const isOnline = useIsOnline();
  const isSuspended = useUser().suspensionReason !== null;
  const { photo, photoUrl } = post;
  if (!photo || !photoUrl) return null;
  const alt = fit === 'thumbnail' ? '' : post.photoAlt || t('Photo by {authorName}', { authorName: post.authorName });
  const ratio = photo.width / photo.height;
  const aspectRatio = { whole: ratio, thumbnail: 1, card: Math.min(SHAPE.widest, Math.max(SHAPE.tallest, ratio)) }[fit];
  return (
    <span className={`post-photo post-photo-${fit}`} style={{ aspectRatio, background: photo.colour }}>
      {post.hidden || isSuspended ? (
        <PrivateImage url={photoUrl} alt={alt} />
      ) : (
        <PublicImage key={`${photoUrl} ${isOnline}`} post={post} fit={fit} alt={alt} />
      )}
    </span>
  );
}
