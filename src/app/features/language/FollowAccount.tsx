import type { ReactNode } from 'react';
import { useEngine } from '../../runtime/context.ts';
import { followAccount } from './account.ts';

export default function FollowAccount(): ReactNode {
  useEngine(followAccount);
  return null;
}
