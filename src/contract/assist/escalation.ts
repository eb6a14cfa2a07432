import * as z from 'zod';
import { AssistDetails } from '../assist.ts';
import { Conversation } from '../chat.ts';
import { ById, endpoint, Id, NoReply, pageOf, Timestamp } from '../endpoint.ts';
import { Position } from '../geo.ts';
import { eventKind } from '../realtime.ts';
import { HOUR_MS } from '../values/time.ts';

/** How long operators see an escalation. */
export const ESCALATION_LISTED_MS = 6 * HOUR_MS;

/** Holds nothing that was written in the chat. */
export const Escalation = z.object({
  conversationId: Id,
  regionId: Id,
  travellerName: z.string(),
  expertName: z.string().nullable(),
  escalatedAt: Timestamp,
  /** The latest that the traveller shared in the chat. One that came with a label is a poor fix or a place. */
  position: Position.extend({ sharedAt: Timestamp, isExact: z.boolean() }).nullable(),
  isAnyoneOnDuty: z.boolean(),
  /** The operator who is following it up. */
  operatorName: z.string().nullable(),
  operatorId: Id.nullable().default(null),
  /** That operator has since gone off duty. */
  hasOperatorLeft: z.boolean().default(false),
  /** The traveller's number, for them and that operator alone. */
  phone: z.string().nullable().default(null),
});
export type Escalation = z.infer<typeof Escalation>;

export const escalationChanged = eventKind('escalation', z.null());
/** Sent to the traveller, once, to open the chat. The call card itself comes from `advice`. */
export const callAdvised = eventKind('call-advised', z.object({ conversationId: Id }), ['conversationId']);

export const escalationApi = {
  escalate: endpoint({
    method: 'PUT',
    path: '/conversations/:id/escalation',
    summary: 'Tell the traveller of a medical chat to call emergency services, and alert the operators',
    access: ['medical_expert'],
    params: ById,
    reply: Escalation,
  }),
  get: endpoint({
    method: 'GET',
    path: '/conversations/:id/escalation',
    summary: 'Read a chat’s escalation, if it has one',
    access: 'user',
    params: ById,
    reply: z.object({ escalation: Escalation.nullable() }),
  }),
  advice: endpoint({
    method: 'GET',
    path: '/call-advice',
    summary: 'Read whether an expert has told one to call emergency services',
    access: 'user',
    reply: z.object({ advice: Escalation.pick({ conversationId: true, escalatedAt: true }).nullable() }),
  }),
  dismiss: endpoint({
    method: 'DELETE',
    path: '/call-advice/:id',
    summary: 'Put away the advice to call that was given in a chat',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
  givePhone: endpoint({
    method: 'PUT',
    path: '/conversations/:id/escalation/phone',
    summary: 'Give a number for the operator who follows up one’s escalation',
    access: 'user',
    params: ById,
    body: AssistDetails.pick({ phone: true }),
    reply: NoReply,
  }),
  list: endpoint({
    method: 'GET',
    path: '/escalations',
    summary: 'List the last six hours’ escalations in one’s duty region, newest first',
    access: ['operator'],
    reply: pageOf(Escalation),
  }),
  followUp: endpoint({
    method: 'POST',
    path: '/escalations/:id/follow-up',
    summary: 'Tell the expert and the other operators that one is following up an escalation',
    access: ['operator'],
    params: ById,
    reply: NoReply,
  }),
  takeOver: endpoint({
    method: 'POST',
    path: '/escalations/:id/take-over',
    summary: 'Follow up an escalation in place of a colleague',
    access: ['operator'],
    params: ById,
    reply: NoReply,
  }),
  chat: endpoint({
    method: 'POST',
    path: '/escalations/:id/conversation',
    summary: 'Get a roadside chat with the traveller whose escalation one follows up',
    access: ['operator'],
    params: ById,
    reply: Conversation,
  }),
};
