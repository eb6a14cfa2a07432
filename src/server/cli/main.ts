#!/usr/bin/env node
import { keepHeapSmall } from './heap.ts';

// Ahead of the other modules, whose loading already grows the heap. A command that ends soon had better be fast.
if (process.argv[2] === 'serve') keepHeapSmall();
await import('./program.ts');
