import * as z from 'zod';
import { Conversation, ReturnReason } from './chat.ts';
import type { ServiceArea } from './emergency.ts';
import { ById, CallOrder, ClientId, endpoint, Id, NoReply, Paged, pageOf, Timestamp } from './endpoint.ts';
import { distanceM, Lat, Lon, type Position } from './geo.ts';
import { msg } from './language/words.ts';
import { eventKind } from './realtime.ts';
import { centreOf, nearestRegion } from './regions.ts';
import { requiredText, textUpTo } from './values/text.ts';
import { MINUTE_MS } from './values/time.ts';

const MAX_FIX_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 120_000;
/** Stands in for an arrival estimate that was not given. */
export const USUAL_DRIVE_MS = 30 * MINUTE_MS;
export const OUT_OF_AREA = msg('No operator covers this position, so nobody would come. Call the emergency number.');

export const AssistType = z.enum(['breakdown', 'flat_tyre', 'accident', 'medical', 'other'], {
  error: msg('Choose what happened.'),
});
export type AssistType = z.infer<typeof AssistType>;
export const AssistStatus = z.enum(['open', 'accepted', 'en_route', 'resolved', 'cancelled']);
export type AssistStatus = z.infer<typeof AssistStatus>;
export const Outcome = z.enum(['fixed', 'towed', 'by_phone', 'emergency_services', 'not_found', 'other']);
export type Outcome = z.infer<typeof Outcome>;

const MOVES: Record<AssistStatus, AssistStatus[]> = {
  open: ['accepted', 'cancelled'],
  accepted: ['en_route', 'resolved'],
  en_route: ['resolved'],
  resolved: [],
  cancelled: [],
};

export function canMove(from: AssistStatus, to: AssistStatus): boolean {
  return MOVES[from].includes(to);
}

export function isLive({ status }: { status: AssistStatus }): boolean {
  return MOVES[status].length > 0;
}

export function isUrgent(type: AssistType | ''): boolean {
  return type === 'accident' || type === 'medical';
}

/** For a request that is en route: when both sides are asked whether help has arrived. */
export function estimateEndsAt({ arrivesAt, enRouteAt }: Pick<AssistProgress, 'arrivesAt' | 'enRouteAt'>): number {
  return arrivesAt ? Date.parse(arrivesAt) : Date.parse(enRouteAt ?? '') + USUAL_DRIVE_MS;
}

/** `now` is by the clock that stamped the fix. */
export function faultOfFix(fix: { accuracyM: number; takenAt: number }, now: number): 'stale' | 'vague' | undefined {
  if (now - fix.takenAt > MAX_FIX_AGE_MS) return 'stale';
  return fix.accuracyM <= MAX_FIX_ACCURACY_M ? undefined : 'vague';
}

/** The nearest of the regions whose service radius covers the position. */
export function areaServing(areas: readonly ServiceArea[], position: Position): ServiceArea | undefined {
  const covering = areas.filter((area) => distanceM(centreOf(area), position) <= area.serviceRadiusKm * 1000);
  return nearestRegion(covering, position);
}

const Details = z.object({
  type: AssistType,
  note: textUpTo(1000),
  phone: requiredText(40, msg('Give a number on which we can call you.')),
  vehicle: textUpTo(100),
  plate: textUpTo(20),
});
export const AssistDetails = Details.extend({
  note: Details.shape.note.default(''),
  vehicle: Details.shape.vehicle.default(''),
  plate: Details.shape.plate.default(''),
});

const FIX_RULE = msg('A fix must be accurate to {max} m. Otherwise place the position by hand.', {
  max: MAX_FIX_ACCURACY_M,
});
const Accuracy = z.number().min(0).max(MAX_FIX_ACCURACY_M, { error: FIX_RULE });
export const NewAssistRequest = AssistDetails.extend({
  lat: Lat,
  lon: Lon,
  accuracyM: Accuracy.nullish(),
  placedByHand: z.boolean().default(false),
}).refine(({ accuracyM, placedByHand }) => placedByHand || typeof accuracyM === 'number', {
  path: ['accuracyM'],
  error: FIX_RULE,
});
export type NewAssistRequest = z.infer<typeof NewAssistRequest>;

/** What is left out stays as it is. A position with a null accuracy was placed by hand. */
export const Corrections = Details.extend({
  position: z.object({ lat: Lat, lon: Lon, accuracyM: Accuracy.nullable() }),
}).partial();
export type Corrections = z.infer<typeof Corrections>;

/** The part that events carry. They may pass through an outside service, so it says nothing of what happened or where. */
export const AssistProgress = z.object({
  id: Id,
  status: AssistStatus,
  operatorId: Id.nullable(),
  operatorName: z.string().nullable(),
  /** Who is coming, if the operator has said. */
  helperName: z.string(),
  arrivesAt: Timestamp.nullable(),
  acceptedAt: Timestamp.nullable(),
  enRouteAt: Timestamp.nullable(),
  endedAt: Timestamp.nullable(),
  /** Cancelled by the server, since nobody took it. */
  isLapsed: z.boolean().default(false),
  /** Why it last went back to the queue. */
  returnReason: ReturnReason.nullable().default(null),
  /** Its operator owes the traveller news and has not given it, so a colleague may accept it. */
  isOverdue: z.boolean().default(false),
  /** The traveller's word on the helper, since the latest estimate. */
  hasArrived: z.boolean().nullable().default(null),
  /** Grows with every change, so that a late copy never replaces a newer one. */
  version: z.number(),
});
export type AssistProgress = z.infer<typeof AssistProgress>;

export const AssistRequest = AssistProgress.extend({
  travellerId: Id,
  travellerName: z.string(),
  regionId: Id,
  type: AssistType,
  note: z.string(),
  phone: z.string(),
  vehicle: z.string(),
  plate: z.string(),
  lat: Lat,
  lon: Lon,
  accuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  arrivalCode: z.string(),
  outcome: Outcome.nullable(),
  isAnyoneOnDuty: z.boolean(),
  createdAt: Timestamp,
  /** When the traveller last changed what they had sent. */
  correctedAt: Timestamp.nullable().default(null),
});
export type AssistRequest = z.infer<typeof AssistRequest>;

/** All that operators may know of a request before they accept it. The position is to about a kilometre. */
export const WaitingRequest = AssistRequest.pick({
  id: true,
  type: true,
  lat: true,
  lon: true,
  createdAt: true,
}).extend({
  /** The language of the traveller's app. */
  language: z.string().nullable().default(null),
  /** Given for one that a silent colleague holds. */
  isOverdue: z.literal(true).optional(),
});
export type WaitingRequest = z.infer<typeof WaitingRequest>;

const ETA_RULE = msg('Use a whole number of minutes, from 1 to 300.');
export const StatusChange = z.object({
  status: AssistStatus,
  etaMinutes: z.int({ error: ETA_RULE }).min(1, { error: ETA_RULE }).max(300, { error: ETA_RULE }).optional(),
  helperName: textUpTo(80).optional(),
  outcome: Outcome.optional(),
});
export type StatusChange = z.infer<typeof StatusChange>;

export const requestChanged = eventKind('assist-request', AssistProgress);
/** Carries nothing: operators fetch the queue and the escalations again. */
export const requestQueueChanged = eventKind('assist-queue', z.null());

const RequestId = z.object({ id: Id.toLowerCase() });

export const assistApi = {
  request: endpoint({
    method: 'PUT',
    path: '/assist-requests/:id',
    summary: 'Request assistance; repeating the call returns the stored request',
    access: ['traveller'],
    params: ById.extend({ id: ClientId }),
    body: NewAssistRequest,
    reply: AssistRequest,
  }),
  list: endpoint({
    method: 'GET',
    path: '/assist-requests',
    summary: 'List the requests that one made or handles: live ones first, then the latest',
    access: 'user',
    query: Paged,
    reply: pageOf(AssistRequest),
  }),
  queue: endpoint({
    method: 'GET',
    path: '/assist-queue',
    summary:
      'List the open and overdue requests of one’s duty region: accidents and medical emergencies, then the oldest',
    access: ['operator'],
    query: Paged,
    reply: pageOf(WaitingRequest),
  }),
  get: endpoint({
    method: 'GET',
    path: '/assist-requests/:id',
    summary: 'Read a request',
    access: 'user',
    params: RequestId,
    reply: AssistRequest,
  }),
  setStatus: endpoint({
    method: 'PUT',
    path: '/assist-requests/:id/status',
    summary: 'Move a request forward as an operator, or cancel one’s own while it is open',
    access: 'user',
    params: RequestId,
    body: StatusChange,
    reply: AssistRequest,
  }),
  correct: endpoint({
    method: 'PATCH',
    path: '/assist-requests/:id',
    summary: 'Change what one sent, while the request is live',
    access: 'user',
    params: RequestId,
    query: CallOrder,
    body: Corrections,
    reply: AssistRequest,
  }),
  reportArrival: endpoint({
    method: 'PUT',
    path: '/assist-requests/:id/arrival',
    summary: 'Say as the traveller whether help that is en route has arrived',
    access: 'user',
    params: RequestId,
    body: z.object({ hasArrived: z.boolean() }),
    reply: AssistRequest,
  }),
  chat: endpoint({
    method: 'POST',
    path: '/assist-requests/:id/conversation',
    summary: 'Get the chat between the traveller and the operator, starting another if it was closed',
    access: 'user',
    params: RequestId,
    reply: Conversation,
  }),
  colleagues: endpoint({
    method: 'GET',
    path: '/operators-on-duty',
    summary: 'List the other operators on duty in one’s duty region',
    access: ['operator'],
    reply: pageOf(z.object({ id: Id, displayName: z.string() })),
  }),
  handOver: endpoint({
    method: 'PUT',
    path: '/assist-requests/:id/operator',
    summary: 'Hand a request and its chat over to a colleague on duty',
    access: ['operator'],
    params: RequestId,
    body: z.object({ operatorId: Id }),
    reply: NoReply,
  }),
  handBack: endpoint({
    method: 'DELETE',
    path: '/assist-requests/:id/operator',
    summary: 'Return one’s request and its chat to the queue',
    access: ['operator'],
    params: RequestId,
    reply: NoReply,
  }),
};
