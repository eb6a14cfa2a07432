import { formatUnit } from '../language/formats.ts';

export function formatBytes(bytes: number): string {
  if (bytes < 999_500) return formatUnit(Math.ceil(bytes / 1000), 'kilobyte');
  return formatUnit(bytes / 1e6, 'megabyte', bytes < 1e7 ? 1 : 0);
}
