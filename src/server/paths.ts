import { fileURLToPath } from 'node:url';

/** A file shipped in the package. This module sits two folders deep both as source and when built. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url));
}
