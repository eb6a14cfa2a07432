import * as z from 'zod';
import { ById, endpoint, Id, pageOf } from './endpoint.ts';
import { Position } from './geo.ts';
import { MediaUrl } from './media.ts';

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
});
export type WalkaboutSummary = z.infer<typeof WalkaboutSummary>;

export const walkaboutsApi = {
  list: endpoint({
    method: 'GET',
    path: '/regions/:id/walkabouts',
    summary: 'List the published walkabouts of a region',
    access: 'user',
    params: ById,
    reply: pageOf(WalkaboutSummary),
  }),
};
