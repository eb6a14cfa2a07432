import * as z from 'zod';
import { ById, endpoint, Id, NoReply, pageOf, Timestamp } from '../endpoint.ts';
import { Position } from '../geo.ts';
import { eventKind } from '../realtime.ts';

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
});
export type Escalation = z.infer<typeof Escalation>;

export const escalationChanged = eventKind('escalation', z.null());
/** Sent to the traveller, once. */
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
};
