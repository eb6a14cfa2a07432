import type { Task } from '../../subprocess/run.ts';
import { decodeWithSharp, type Pixels } from './encode-photo.ts';

/** Apart from the server, which must outlive a lack of memory. */
export const run: Task<Buffer, Pixels> = decodeWithSharp;
