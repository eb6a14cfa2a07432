import { type ReactNode, use } from 'react';
import { awaitedCatalogue } from './catalogue.ts';

/** A lazy component is an object. Its texts are not among the first screen's. */
export const isLazy = (Part: object): boolean => typeof Part !== 'function';

/** Suspends until the whole catalogue is there. */
export function Translated({ children }: { children: ReactNode }): ReactNode {
  const awaited = awaitedCatalogue();
  if (awaited) use(awaited);
  return children;
}
