import { groupBy } from 'es-toolkit';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { useNearness } from './near.ts';
import './List.css';

/** A shorter list is all in the page, where the browser's own search can find it. */
const WHOLE_UP_TO_BLOCKS = 10;
/** Enough to fill the first screen. */
const FIRST_BLOCKS = 2;

interface BlockProps {
  scroller: HTMLElement | null | undefined;
  guessPx: number;
  isFirst: boolean;
  isKept: boolean;
  draw(): ReactNode;
}

function Block({ scroller, guessPx, isFirst, isKept, draw }: BlockProps): ReactNode {
  const block = useRef<HTMLDivElement>(null);
  const [{ isNear, heightPx }, setSeen] = useState({ isNear: false, heightPx: guessPx });
  useNearness(block, scroller, (near, px) => setSeen({ isNear: near, heightPx: px }));
  // Drawn in slices, between frames.
  const isDrawn = useDeferredValue(isFirst || isKept || isNear, isFirst);
  return (
    // In a log, only what arrives at its newest end is news.
    <div
      ref={block}
      className="long-list-block"
      aria-live={isFirst ? undefined : 'off'}
      style={isDrawn ? undefined : { height: heightPx }}
    >
      {isDrawn && draw()}
    </div>
  );
}

interface LongListProps<Item> {
  items: Item[];
  /** Neighbours with the same number are drawn and dropped together. About two screens' worth is right. */
  blockOf(item: Item, index: number): number;
  usualItemPx: number;
  scroller: HTMLElement | null | undefined;
  /** The reader starts at the last item, as in a chat. */
  fromEnd?: boolean;
  children: (item: Item, index: number) => ReactNode;
}

/** Keeps in the page only the part of a long list that is near the screen. Its parent is a column with a gap. */
export function LongList<Item>({
  items,
  blockOf,
  usualItemPx,
  scroller,
  fromEnd,
  children,
}: LongListProps<Item>): ReactNode {
  const blocks = Object.entries(groupBy([...items.entries()], ([index, item]) => blockOf(item, index)));
  return blocks.map(([key, entries], place) => (
    <Block
      key={key}
      scroller={scroller}
      guessPx={entries.length * usualItemPx}
      isFirst={(fromEnd ? blocks.length - 1 - place : place) < FIRST_BLOCKS}
      isKept={blocks.length <= WHOLE_UP_TO_BLOCKS}
      draw={() => entries.map(([index, item]) => children(item, index))}
    />
  ));
}
