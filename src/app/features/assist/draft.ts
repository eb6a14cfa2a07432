import * as z from 'zod';
import { AssistType } from '../../../contract/assist.ts';
import { Position } from '../../../contract/geo.ts';

export const Draft = z.object({
  type: AssistType.optional(),
  note: z.string(),
  phone: z.string(),
  vehicle: z.string(),
  plate: z.string(),
  pin: Position.extend({ placedAt: z.number() }).optional(),
  /** The id of an attempt that got no answer. Every retry uses it, so the request cannot be made twice. */
  sentAs: z.string().optional(),
});
export type Draft = z.infer<typeof Draft>;

export const NO_DRAFT: Draft = { note: '', phone: '', vehicle: '', plate: '' };
export const DRAFT_KEY = 'assist';

/** What is worth having ready for the next request. */
export function withoutIncident({ phone, vehicle, plate }: Draft): Draft {
  return { ...NO_DRAFT, phone, vehicle, plate };
}
