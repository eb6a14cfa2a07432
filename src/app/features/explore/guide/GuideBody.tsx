import { type ReactNode, useMemo } from 'react';
import Markdown, { type Components } from 'react-markdown';
import type { Guide } from '../../../../contract/explore.ts';
import { Pressable } from '../../../ui/controls/Pressable.tsx';
import { GuidePicture } from './GuidePicture.tsx';
import './guide.css';

function Link({ href = '', children }: { href?: string; children?: ReactNode }): ReactNode {
  if (href.startsWith('/explore/')) return <Pressable to={href}>{children}</Pressable>;
  return /^(https?|mailto):/.test(href) ? <Pressable href={href}>{children}</Pressable> : children;
}

/** A guide's Markdown, then the images that neither it nor the cover shows. HTML in it stays text. */
export default function GuideBody({ guide }: { guide: Pick<Guide, 'body' | 'imageUrls' | 'language'> }): ReactNode {
  const { body, imageUrls } = guide;
  const components = useMemo<Components>(
    () => ({
      // The screen's title is its one top heading.
      h1: 'h2',
      a: Link,
      // Only the guide's own images, so that reading it tells no other site.
      img: ({ src = '', alt }) => (imageUrls.includes(src) ? <GuidePicture url={src} alt={alt} /> : alt),
    }),
    [imageUrls],
  );
  const unshown = imageUrls.slice(1).filter((url) => !body.includes(`(${url}`));
  return (
    <div className="guide-body" dir="auto" lang={guide.language}>
      <Markdown components={components}>{body}</Markdown>
      {unshown.map((url) => (
        <GuidePicture key={url} url={url} />
      ))}
    </div>
  );
}
