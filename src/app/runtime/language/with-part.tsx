import type { ReactNode } from 'react';

/** Give this as the value where `withPart` is to put a link or some other element into a sentence. */
export const PART = '\ufffc';

export function withPart(sentence: string, part: ReactNode): ReactNode {
  const [before, ...after] = sentence.split(PART);
  return (
    <>
      {before}
      {part}
      {after.join('')}
    </>
  );
}
