import * as z from 'zod';
import { AssistType } from '../../../../contract/assist.ts';
import { Position } from '../../../../contract/geo.ts';
import { HOUR_MS } from '../../../../contract/values/time.ts';

/** An older pin in a draft marks where the traveller was, not where they are. */
const PIN_KEPT_MS = HOUR_MS;

export const Draft = z.object({
  type: AssistType.optional(),
  note: z.string(),
  phone: z.string(),
  vehicle: z.string(),
  plate: z.string(),
  pin: Position.extend({ placedAt: z.number() }).optional(),
  /** The fix that the attempt under way is to carry, where there is no pin. */
  fix: Position.extend({ accuracyM: z.number() }).optional(),
  /** The id of an attempt that got no answer. Every retry uses it, so the request cannot be made twice. */
  sentAs: z.string().optional(),
});
export type Draft = z.infer<typeof Draft>;

export const NO_DRAFT: Draft = { note: '', phone: '', vehicle: '', plate: '' };
export const DRAFT_KEY = 'assist';

export function pinOf({ pin }: Draft): Draft['pin'] {
  return pin && Date.now() - pin.placedAt < PIN_KEPT_MS ? pin : undefined;
}

/** What is worth having ready for the next request. */
export function withoutIncident({ phone, vehicle, plate }: Draft): Draft {
  return { ...NO_DRAFT, phone, vehicle, plate };
}
