import type { ReactNode } from 'react';
import { useEngine } from '../../runtime/context.ts';
import { createRequests, useOwnRequests } from './queries.ts';

/** Keeps a request's status saved on the device, whichever screen is open when the signal goes. */
export default function Background(): ReactNode {
  useEngine(createRequests);
  useOwnRequests();
  return null;
}
