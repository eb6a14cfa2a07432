import type { StreetMap } from '../../../../contract/map.ts';
import { drawGlyphs } from '../glyphs.ts';
import type { Streets } from '../port.ts';

/** Nothing is ever sent to this address, which cannot exist. Its requests are answered here. */
const ORIGIN = 'https://streets.invalid';
const known = new Map<string, Streets>();

/** The addresses under which the SDK can read these streets. */
export function offerStreets(streets: Streets): { tiles: string; glyphs: string } {
  const id: StreetMap['id'] = streets.map.id;
  known.set(id, streets);
  return { tiles: `${ORIGIN}/${id}/tiles/{z}/{x}/{y}`, glyphs: `${ORIGIN}/${id}/glyphs/{fontstack}/{range}` };
}

export const answerOwnRequests = {
  urls: ORIGIN,
  async before({ url }: { url: string }): Promise<ArrayBuffer> {
    const [, id = '', kind, first = '', second = '', third] = new URL(url).pathname.split('/');
    const streets = known.get(id);
    if (!streets) return new ArrayBuffer(0);
    if (kind === 'glyphs') return drawGlyphs(first, Number.parseInt(second, 10), streets.map.ideographs);
    return streets.readTile({ z: Number(first), x: Number(second), y: Number(third) });
  },
};
