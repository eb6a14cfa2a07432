import type { ReactNode } from 'react';
import { useRegionId } from '../regions/index.ts';
import { useTips } from './queries.ts';

/** Saves the tips before anyone asks, since by then there may be no signal. */
export default function TipsBackground(): ReactNode {
  useTips(useRegionId());
  return null;
}
