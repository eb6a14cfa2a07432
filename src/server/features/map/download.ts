import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { msg } from '../../../contract/language/words.ts';
import { type Bounds, MAX_OSM_BYTES } from '../../../contract/map.ts';
import { invalid, Problem } from '../../../contract/problem.ts';
import { SECOND_MS } from '../../clock.ts';
import { withDeadline, withoutStalls } from '../../deadline.ts';
import { whileThereIsRoom } from '../../disk.ts';
import { reasonOf } from '../../setup-error.ts';
import { VERSION } from '../../version.ts';
import { LISTING_KEYS } from './osm/listing-kinds.ts';
import { tooLarge } from './osm/read.ts';
import { SHAPE_KEYS } from './osm/shape-kinds.ts';
import { expectRoom, noRoom } from './room.ts';

const BUSY = [429, 503, 504];
const RETRY_AFTER_SECONDS = [15, 30, 60];
const MAX_WAIT_SECONDS = 120;
/** How long a server may be silent, before its answer or within it. Overpass is, while it works on the query. */
const patienceMs = (query: string | undefined): number => (query ? 290 : 60) * SECOND_MS;

/** One query for all that the import uses, with the ways and nodes that give it shape. */
export function overpassQuery([west, south, east, north]: Bounds): string {
  const box = [south, west, north, east].map((edge) => edge.toFixed(5)).join();
  const keys = [...new Set([...LISTING_KEYS, ...SHAPE_KEYS])];
  const wanted = keys.map((key) => `nw["${key}"](${box});rel["${key}"]["type"="multipolygon"](${box});`).join('');
  // Node's fetch waits 300 s for an answer to start, so the server must give up before that.
  return `[out:xml][timeout:280];(${wanted});(._;>;);out body;`;
}

async function request(url: string, query: string | undefined): Promise<Response> {
  const init = {
    headers: { 'user-agent': `travel-assistant-chat/${VERSION}` },
    ...(query && { method: 'POST', body: new URLSearchParams({ data: query }) }),
  };
  const ask = (): Promise<Response> => withDeadline(patienceMs(query), (signal) => fetch(url, { ...init, signal }));
  for (const seconds of RETRY_AFTER_SECONDS) {
    const response = await ask();
    if (!BUSY.includes(response.status)) return response;
    await response.body?.cancel();
    const asked = Number.parseInt(response.headers.get('retry-after') ?? '', 10);
    await delay(1000 * Math.min(Number.isNaN(asked) ? seconds : asked, MAX_WAIT_SECONDS));
  }
  return ask();
}

/** With a `query`, the address is an Overpass server's. `onBytes` is told the share too, where the size is known. */
export async function download(
  { url, query }: { url: string; query?: string },
  to: string,
  onBytes: (bytes: number, share: number | null) => void,
): Promise<void> {
  const { host } = new URL(url);
  try {
    const { ok, status, headers, body } = await request(url, query);
    if (BUSY.includes(status))
      throw invalid(
        'osm',
        msg('{host} is too busy (HTTP {status}). Try again later, or use a file.', { host, status }),
      );
    if (!ok || !body) throw invalid('osm', msg('{host} refused the download (HTTP {status}).', { host, status }));
    const size = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
    if (size > MAX_OSM_BYTES) throw tooLarge();
    await expectRoom({ path: to, bytes: size });
    const parts = withoutStalls(body, patienceMs(query));

    async function* count(): AsyncGenerator<Uint8Array> {
      let bytes = 0;
      for await (const part of parts) {
        bytes += part.length;
        if (bytes > MAX_OSM_BYTES) throw tooLarge();
        onBytes(bytes, size > 0 ? bytes / size : null);
        yield part;
      }
    }
    await pipeline(whileThereIsRoom(to, count(), noRoom), createWriteStream(to));
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw invalid(
      'osm',
      msg('The download from {host} failed ({reason}).', { host, reason: reasonOf((error as Error).cause ?? error) }),
    );
  }
}
