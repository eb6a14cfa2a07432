import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import { MAX_TRANSCRIPT_LENGTH, Recording } from '../audio.ts';
import { ById, ClientId, endpoint, Id, pageOf } from '../endpoint.ts';
import { distanceM, formatDistance, Position } from '../geo.ts';
import { byLanguage, WrittenIn } from '../language/translations.ts';
import { msg, t } from '../language/words.ts';
import { MediaUrl } from '../media.ts';
import { centreOf, isWithinReach, REGION_REACH_M, type Region } from '../regions.ts';
import { hasVisibleText, textUpTo } from '../values/text.ts';
import { Coordinates, toPositions, Walkabout, WalkRoute } from '../walkabouts.ts';

export const MAX_STOPS = 50;
export const MAX_LINE_POINTS = 10_000;
export const MAX_WALK_AUDIO_MIN = 240;
export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;
/** The transcripts of four hours of audio, in every language, are over 2 MB. */
const MAX_DRAFT_BYTES = 5_000_000;
const MAX_TRACK_FILE_BYTES = 20_000_000;
/** An unhurried 4 km/h. */
const METRES_PER_MINUTE = 4000 / 60;
export const TOO_MANY_STOPS = msg(
  '{max, plural, one {A walkabout has at most # stop.} other {A walkabout has at most # stops.}}',
  { max: MAX_STOPS },
);

const StopWords = z.object({
  title: textUpTo(MAX_TITLE_LENGTH),
  transcript: textUpTo(MAX_TRANSCRIPT_LENGTH).default(''),
  audio: Recording.nullable().default(null),
});
export type StopWords = z.infer<typeof StopWords>;

const WalkWords = z.object({
  title: textUpTo(MAX_TITLE_LENGTH),
  description: textUpTo(MAX_DESCRIPTION_LENGTH).default(''),
});
export type WalkWords = z.infer<typeof WalkWords>;

// Drafts are compared as text, so the fields keep the order in which they have been stored.
export const DraftStop = Position.extend({
  title: StopWords.shape.title,
  transcript: StopWords.shape.transcript,
  imageUrl: MediaUrl.nullable().default(null),
  audio: StopWords.shape.audio,
  translations: byLanguage(StopWords).optional(),
});
export type DraftStop = z.infer<typeof DraftStop>;

/** It may be unfinished. `whatIsMissing` says whether it can be published. */
export const Draft = WalkWords.extend({
  stops: z.array(DraftStop).max(MAX_STOPS, { error: TOO_MANY_STOPS }),
  /** An imported line, which takes the place of the route over the streets. */
  line: Coordinates.min(2).max(MAX_LINE_POINTS).nullable().default(null),
  /** Of the original. English if it is left out. */
  language: WrittenIn.optional(),
  /** One is published once it has a title. */
  translations: byLanguage(WalkWords).optional(),
});
export type Draft = z.infer<typeof Draft>;

/** Of several tracks that do not join up, the longest is the line. `warnings` name the stops far from it. */
const ImportedDraft = Draft.extend({ tracksLeftOut: z.number(), warnings: z.array(z.string()) });
export type ImportedDraft = z.infer<typeof ImportedDraft>;

const DraftState = z.object({
  id: Id,
  /** Rises with each save. */
  revision: z.number(),
  /** `changed` is published, with a draft that travellers do not see yet. */
  status: z.enum(['draft', 'published', 'changed']),
});
export const SavedDraft = DraftState.extend({ draft: Draft });
export type SavedDraft = z.infer<typeof SavedDraft>;

export function nameOfStop(stop: { title: string }, index: number): string {
  const number = index + 1;
  return stop.title ? t('Stop {number} ({title})', { number, title: stop.title }) : t('Stop {number}', { number });
}

/** Why this place cannot be part of a walkabout in the region, if it cannot. */
export function whyOutside(region: Region, name: string, position: Position): string | undefined {
  if (isWithinReach(region, position)) return undefined;
  const distance = formatDistance(distanceM(centreOf(region), position));
  return t('{place} is {distance} from {city}. A walkabout stays within {maxDistance} of its region’s centre.', {
    place: name,
    distance,
    city: region.name,
    maxDistance: formatDistance(REGION_REACH_M),
  });
}

export function whatIsMissing({ title, stops }: Draft): string | undefined {
  if (!hasVisibleText(title)) return t('Give the walkabout a title.');
  if (stops.length < 2) return t('Add at least two stops.');
  for (const [index, stop] of stops.entries()) {
    if (!hasVisibleText(stop.title)) return t('Stop {number} needs a title.', { number: index + 1 });
    if (!stop.audio) return t('{stop} needs audio.', { stop: nameOfStop(stop, index) });
    if (!hasVisibleText(stop.transcript))
      return t('{stop} needs a transcript, for those who cannot listen.', { stop: nameOfStop(stop, index) });
  }
  return undefined;
}

export function walkMinutes(metres: number, audioSeconds: number[]): number {
  return Math.max(1, Math.round(metres / METRES_PER_MINUTE + sumBy(audioSeconds, (seconds) => seconds) / 60));
}

export function lineLengthM(line: Position[]): number {
  return sumBy(line.slice(1), (to, index) => distanceM(line[index] ?? to, to));
}

export function routeAlong(coordinates: Coordinates): WalkRoute {
  const metres = Math.round(lineLengthM(toPositions(coordinates)));
  return { route: { type: 'LineString', coordinates }, distanceM: metres, straightTo: [] };
}

const EDITORS = { access: ['editor'], params: ById } as const;
const AtRevision = z.object({ revision: z.int().min(0).max(2_000_000_000) });

export const draftsApi = {
  list: endpoint({
    method: 'GET',
    path: '/walkabout-drafts',
    summary: 'List the walkabouts of your duty region, published or not',
    access: ['editor'],
    reply: pageOf(DraftState.extend({ title: z.string(), stopCount: z.number() })),
  }),
  get: endpoint({
    ...EDITORS,
    method: 'GET',
    path: '/walkabouts/:id/draft',
    summary: 'Read a draft',
    reply: SavedDraft,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/walkabouts/:id/draft',
    summary: 'Save a draft over the `revision` that you read; 0 starts one in your duty region',
    access: ['editor'],
    params: z.object({ id: ClientId }),
    body: Draft.extend(AtRevision.shape),
    maxBodyBytes: MAX_DRAFT_BYTES,
    reply: SavedDraft,
  }),
  preview: endpoint({
    ...EDITORS,
    method: 'GET',
    path: '/walkabouts/:id/preview',
    summary: 'Read a draft as travellers would, in the original or in one `language`',
    query: z.object({ language: WrittenIn.optional() }),
    reply: Walkabout,
  }),
  publish: endpoint({
    ...EDITORS,
    method: 'POST',
    path: '/walkabouts/:id/publish',
    summary: 'Publish this revision of the draft',
    body: AtRevision,
    reply: SavedDraft,
  }),
  unpublish: endpoint({
    ...EDITORS,
    method: 'POST',
    path: '/walkabouts/:id/unpublish',
    summary: 'Withdraw a walkabout, and keep its draft',
    reply: SavedDraft,
  }),
  route: endpoint({
    method: 'POST',
    path: '/walkabout-routes',
    summary: 'Work out the way through some stops in your duty region',
    access: ['editor'],
    body: z.object({ stops: z.array(Position).max(MAX_STOPS, { error: TOO_MANY_STOPS }) }),
    reply: WalkRoute,
  }),
  readTrack: endpoint({
    method: 'POST',
    path: '/regions/:id/walkabout-imports',
    summary: 'Read a GPX or KML file as a draft for your duty region; nothing is saved',
    ...EDITORS,
    upload: { maxBytes: MAX_TRACK_FILE_BYTES },
    reply: ImportedDraft,
  }),
};
