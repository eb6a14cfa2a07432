import { createHash } from 'node:crypto';
import { clamp } from 'es-toolkit';
import * as z from 'zod';
import type { Position } from '../../../contract/geo.ts';
import { type Clock, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../clock.ts';
import type { Db } from '../../db/db.ts';
import type { Log } from '../../log.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import { VERSION } from '../../version.ts';
import type { Provider } from '../provider.ts';
import { Found, toCities, toCityAt, toPlaceName } from './nominatim-names.ts';
import type { Geocoder } from './port.ts';
import { createTurns } from './turns.ts';

const CACHE_LIFE_MS = 30 * DAY_MS;
/** Positions are rounded before they leave: to about a kilometre for a city, and 100 m for a district. */
const CITY = { zoom: 10, decimals: 2 };
const DISTRICT = { zoom: 14, decimals: 3 };

interface Parts {
  db: Db;
  clock: Clock;
  log: Log;
  /** Answers for cities when Nominatim cannot, so that nobody is kept from choosing a region. */
  fallback: Geocoder;
}

function searchPath(query: string): string {
  const q = query.normalize().toLowerCase().replace(/\s+/g, ' ').trim();
  return `search?${new URLSearchParams({ q, featureType: 'settlement', addressdetails: '1', limit: '8' })}`;
}

function reversePath({ lat, lon }: Position, { zoom, decimals }: typeof CITY): string {
  return `reverse?lat=${lat.toFixed(decimals)}&lon=${lon.toFixed(decimals)}&zoom=${zoom}`;
}

/** Keeps to https://operations.osmfoundation.org/policies/nominatim/, whichever server is named. */
export function createNominatim(
  url: string,
  contact: string,
  { db, clock, log, fallback }: Parts,
): Geocoder & Provider {
  const inTurn = createTurns(db, clock, 'nominatim');
  const headers = { 'user-agent': `travel-assistant-chat/${VERSION} (${contact})` };
  const asking = new Map<string, Promise<unknown>>();
  const addressOf = (path: string): string => `${url.replace(/\/+$/, '')}/${path}&format=jsonv2&accept-language=en`;

  function request(path: string): Promise<unknown> {
    return inTurn(async ({ signal, restFor }) => {
      const response = await fetch(addressOf(path), { headers, signal });
      if (response.status === 429 || response.status === 403) {
        restFor(clamp((Number(response.headers.get('retry-after')) || 0) * SECOND_MS, MINUTE_MS, HOUR_MS));
      }
      if (!response.ok) throw new Error(`it answered with status ${response.status}`);
      return response.json();
    });
  }

  async function recallOrRequest(path: string, schema: z.ZodType): Promise<unknown> {
    const key = createHash('sha256').update(addressOf(path)).digest('base64url');
    const kept = await db.sql.selectFrom('geocoderReplies').selectAll().where('key', '=', key).executeTakeFirst();
    if (kept && kept.expiresAt > clock.now()) return JSON.parse(kept.reply);
    const reply = schema.parse(await request(path));
    await db.write(async ({ sql }) => {
      await sql.deleteFrom('geocoderReplies').where('expiresAt', '<=', clock.now()).execute();
      await sql
        .insertInto('geocoderReplies')
        .values({ key, reply: JSON.stringify(reply), expiresAt: clock.now() + CACHE_LIFE_MS })
        .onConflict((clash) => clash.doNothing())
        .execute();
    });
    return reply;
  }

  /** Undefined when Nominatim failed. Those who ask the same at once share one request. */
  async function ask<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply | undefined> {
    const reply = asking.get(path) ?? recallOrRequest(path, schema).finally(() => asking.delete(path));
    asking.set(path, reply);
    return reply.then(schema.parse, (error: unknown) => void log.warn({ err: error }, 'Nominatim gave no answer'));
  }

  return {
    name: 'Nominatim',
    attribution: `© OpenStreetMap contributors (ODbL), through Nominatim. ${fallback.attribution}`,

    async searchCities(query) {
      const results = await ask(searchPath(query), z.array(Found));
      return results ? toCities(results) : fallback.searchCities(query);
    },

    async cityAt(position) {
      const found = await ask(reversePath(position, CITY), Found);
      return found ? toCityAt(found, position) : fallback.cityAt(position);
    },

    async placeAt(position) {
      const found = await ask(reversePath(position, DISTRICT), Found);
      return found && toPlaceName(found);
    },

    async check() {
      const reply = await request(searchPath('Porto')).catch((error: Error) => {
        const reason = reasonOf(error.cause ?? error);
        throw new SetupError(`A search failed: ${reason}. Check NOMINATIM_URL, and that its usage policy allows you.`);
      });
      if (z.array(Found).safeParse(reply).success) return 'A search was answered.';
      throw new SetupError('The reply to a search was not a list of places. Check NOMINATIM_URL.');
    },
  };
}
