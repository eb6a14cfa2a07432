import { isPlatform } from '@ionic/react';
import * as z from 'zod';
import { SERVER_TIME_HEADER, Unreachable } from '../../../contract/client.ts';

declare const MAP_CODE_FOLDER: string;

/** Where the map's SDK and its assets are served. The folder is named by its content. */
export const MAP_CODE_URL = `${location.protocol}//${location.host}/map-sdk/${MAP_CODE_FOLDER}`;

/** The service worker answers from this cache. */
const CACHE = 'map-code';
const CodeFiles = z.array(z.object({ name: z.string(), sizeBytes: z.number() }));

export interface Piece {
  sizeBytes: number;
  save(signal: AbortSignal): Promise<void>;
}

/** The phone apps carry the code with them. */
function isCached(): boolean {
  return !isPlatform('hybrid') && 'caches' in globalThis;
}

async function fetchOwn(url: string, signal?: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal }).catch(() => undefined);
  signal?.throwIfAborted();
  if (!response?.ok || !response.headers.has(SERVER_TIME_HEADER)) throw new Unreachable();
  return response;
}

/** What a browser still has to save before the map can open with no signal. */
export async function missingMapCode(): Promise<Piece[]> {
  if (!isCached()) return [];
  const cache = await caches.open(CACHE);
  const kept = new Set((await cache.keys()).map(({ url }) => url));
  const files = CodeFiles.parse(await (await fetchOwn(`${MAP_CODE_URL}/files.json`)).json());
  return files.flatMap(({ name, sizeBytes }) => {
    const url = `${MAP_CODE_URL}/${name}`;
    return kept.has(url) ? [] : { sizeBytes, save: async (signal) => cache.put(url, await fetchOwn(url, signal)) };
  });
}

export async function removeMapCode(): Promise<void> {
  if (isCached()) await caches.delete(CACHE);
}
