#!/usr/bin/env node
import { keepHeapSmall } from './heap.ts';

keepHeapSmall();
// Only now, since loading it already fills the heap.
await import('./program.ts');
