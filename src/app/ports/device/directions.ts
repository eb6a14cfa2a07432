import { isPlatform } from '@ionic/react';
import type { Position } from '../../../contract/geo.ts';

/** The address that opens this platform's own maps app. */
export function directionsUrl({ lat, lon }: Position, name?: string): string {
  const place = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (isPlatform('ios')) return `https://maps.apple.com/?daddr=${place}`;
  if (!isPlatform('android')) return `https://www.google.com/maps/dir/?api=1&destination=${place}`;
  // Brackets enclose the label in a geo: address.
  return `geo:${place}?q=${place}${name ? `(${encodeURIComponent(name.replace(/[()]/g, ''))})` : ''}`;
}
