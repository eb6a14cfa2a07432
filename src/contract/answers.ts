import * as z from 'zod';
import { ChatCategory, MAX_MESSAGE_LENGTH } from './chat.ts';
import { ById, endpoint, Id, queryNumber, Timestamp } from './endpoint.ts';
import { FoundListing, QueryTime } from './explore/api.ts';
import { Lat, Lon } from './geo.ts';
import { textUpTo } from './values/text.ts';

const PlaceItem = FoundListing.extend({
  kind: z.literal('listing'),
  /** At the time that was asked about. Null when the hours are unknown. */
  openThen: z.boolean().nullable(),
  /** "Open until 02:00", "Closed, opens 09:00" or "Hours not known", at that time. */
  hoursNote: z.string(),
});
export type PlaceItem = z.infer<typeof PlaceItem>;

const Reading = z.object({ id: Id, name: z.string(), description: z.string() });
const ReadingItem = z.discriminatedUnion('kind', [
  Reading.extend({ kind: z.literal('guide') }),
  Reading.extend({ kind: z.literal('walkabout'), durationMin: z.number() }),
  Reading.extend({ kind: z.literal('tip'), authorName: z.string(), writtenAt: Timestamp }),
]);
export type ReadingItem = z.infer<typeof ReadingItem>;

export const Answer = z.object({
  /** The question holds words of danger, so the emergency number comes before all else. */
  urgent: z.boolean(),
  /** Not all of it was understood as an everyday request, so the call button and the medical chat come before any items. */
  offerHelp: z.boolean(),
  /** The chat to carry the question to. */
  suggestedChat: ChatCategory,
  /** Wheelchair access was asked for, so each place's own should be shown. */
  needsWheelchair: z.boolean(),
  items: z.array(z.union([PlaceItem, ReadingItem])),
  /** What distances are measured from: "you", "the centre" or a place's name. The first two are the same in every language. */
  measuredFrom: z.string(),
  /** The time that was asked about, unless that is now. */
  askedFor: Timestamp.nullable(),
  /** What part of the question could not be met. */
  notes: z.array(z.string()),
});
export type Answer = z.infer<typeof Answer>;

export const answersApi = {
  answer: endpoint({
    method: 'GET',
    path: '/regions/:id/answer',
    summary: 'Answer a question in everyday English from a region’s listings, guides, walkabouts and tips',
    access: 'user',
    params: ById,
    query: z.object({
      q: textUpTo(MAX_MESSAGE_LENGTH).default(''),
      lat: queryNumber(Lat).optional(),
      lon: queryNumber(Lon).optional(),
      at: QueryTime.optional(),
      /** The kind of chat that it was asked in. */
      category: ChatCategory.optional(),
    }),
    reply: Answer,
  }),
};
