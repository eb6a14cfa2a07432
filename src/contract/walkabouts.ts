import { round } from 'es-toolkit';
import * as z from 'zod';
import { ById, endpoint, Id, NoReply, pageOf } from './endpoint.ts';
import { Lat, Lon, Position } from './geo.ts';
import { byLanguage, USUAL_LANGUAGE, WrittenIn } from './language/translations.ts';
import { MediaUrl, PHOTO_SIZES_PX } from './media.ts';

/** The copy of a stop's picture that is shown and downloaded. */
export const STOP_PICTURE_PX = PHOTO_SIZES_PX[1];

/** What a list shows of a walk in another language. */
const TranslatedSummary = z.object({ title: z.string(), description: z.string(), durationMin: z.number() });

export const WalkaboutSummary = z.object({
  id: Id,
  regionId: Id,
  title: z.string(),
  description: z.string(),
  distanceM: z.number(),
  durationMin: z.number(),
  stopCount: z.number(),
  /** Where the first stop is. */
  start: Position,
  /** The first picture of any stop. It needs no token once the walkabout is published. */
  imageUrl: MediaUrl.nullable(),
  /** Rises each time it is published. */
  version: z.number(),
  language: WrittenIn.default(USUAL_LANGUAGE),
  translations: byLanguage(TranslatedSummary).optional(),
});
export type WalkaboutSummary = z.infer<typeof WalkaboutSummary>;

export const Stop = Position.extend({
  /** From 1. */
  order: z.number(),
  title: z.string(),
  /** The words of the audio, or a note where there is none. */
  transcript: z.string(),
  imageUrl: MediaUrl.nullable(),
  /** Null only in a private walk or a draft. */
  audioUrl: MediaUrl.nullable(),
  durationSec: z.number(),
  /** In a private walk, the opening hours of the listing that it was made from. */
  hours: z.string().optional(),
  /** In a translation, the original's language where this stop's words or its audio are still the original's. */
  textLanguage: WrittenIn.optional(),
  audioLanguage: WrittenIn.optional(),
});
export type Stop = z.infer<typeof Stop>;

export const Coordinates = z.array(z.tuple([Lon, Lat]));
export type Coordinates = z.infer<typeof Coordinates>;

export const WalkRoute = z.object({
  route: z.object({ type: z.literal('LineString'), coordinates: Coordinates }),
  distanceM: z.number(),
  /** The stops, by `order`, that are reached by a straight line because no path is known. */
  straightTo: z.array(z.number()),
});
export type WalkRoute = z.infer<typeof WalkRoute>;

export const WalkFile = z.object({ url: MediaUrl, sizeBytes: z.number(), sha256: z.string() });
export type WalkFile = z.infer<typeof WalkFile>;

/** The parts of a walk that differ by language. */
const Telling = TranslatedSummary.extend({
  stops: z.array(Stop),
  /** The audio of all the stops as one file, for streaming. A draft has none. */
  trackUrl: MediaUrl.nullable(),
  /** What a download holds beside the map. */
  files: z.array(WalkFile),
});
export type Telling = z.infer<typeof Telling>;

export const Walkabout = WalkaboutSummary.extend({
  ...WalkRoute.shape,
  ...Telling.shape,
  isPrivate: z.boolean(),
  translations: byLanguage(Telling).optional(),
});
export type Walkabout = z.infer<typeof Walkabout>;

export function walkaboutPath(id: string): string {
  return `/explore/walkabouts/${encodeURIComponent(id)}`;
}

export function toPositions(coordinates: Coordinates): Position[] {
  return coordinates.map(([lon, lat]) => ({ lat, lon }));
}

/** To six decimals, which is about a hand's width. */
export function toCoordinates(positions: Position[]): Coordinates {
  return positions.map(({ lat, lon }) => [round(lon, 6), round(lat, 6)]);
}

export const walkaboutsApi = {
  list: endpoint({
    method: 'GET',
    path: '/regions/:id/walkabouts',
    summary: 'List the published walkabouts of a region',
    access: 'user',
    params: ById,
    reply: pageOf(WalkaboutSummary),
  }),
  listPrivate: endpoint({
    method: 'GET',
    path: '/me/walkabouts',
    summary: 'List your private walks, newest first',
    access: 'user',
    reply: pageOf(WalkaboutSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/walkabouts/:id',
    summary: 'Read a published walkabout, or a private one of your own',
    access: 'user',
    params: ById,
    reply: Walkabout,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/walkabouts/:id',
    summary: 'Delete a walkabout of your duty region, or a private one of your own',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
};
