import { v4 as newId } from 'uuid';
import type { CallOrder } from '../../contract/endpoint.ts';

const sender = newId();
let seq = 0;

/** A call that got no answer may still arrive. By this the server knows when a later one has come first. */
export function nextCallOrder(): CallOrder {
  return { sender, seq: ++seq };
}
