import { Fragment, type ReactNode, useMemo } from 'react';
import { Pressable } from '../../../ui/controls/Pressable.tsx';
import { useRegion } from '../../regions/index.ts';
import { findLinks } from './links.ts';

/** A link always shows the very words that lead to it, so a sender cannot disguise one. */
export default function LinkedText({ text, regionId }: { text: string; regionId: string }): ReactNode {
  const region = useRegion(regionId);
  const links = useMemo(() => findLinks(text, region), [text, region]);
  return (
    <>
      {links.map(({ start, end, href }, index) => (
        <Fragment key={start}>
          {text.slice(links[index - 1]?.end ?? 0, start)}
          <Pressable href={href}>
            <bdi dir="ltr">{text.slice(start, end)}</bdi>
          </Pressable>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end ?? 0)}
    </>
  );
}
