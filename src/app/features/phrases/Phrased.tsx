import { lazy, type ReactNode, Suspense } from 'react';
import type { Phrasing } from '../../../contract/phrases.ts';

export interface PhrasedProps {
  phrasing: Phrasing;
  /** Only the words, as for a list of chats. */
  plain?: boolean;
  /** The message's own English, for while the phrasebook is not there or lacks the phrase. */
  children: ReactNode;
}

const Worded = lazy(() =>
  import('./Worded.tsx').catch(() => ({ default: ({ children }: PhrasedProps): ReactNode => children })),
);

/** A phrase or a health card from a chat, in the reader's language. */
export function Phrased(props: PhrasedProps): ReactNode {
  return (
    <Suspense fallback={props.children}>
      <Worded {...props} />
    </Suspense>
  );
}
