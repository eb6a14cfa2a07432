import { randomUUID } from 'node:crypto';
import { escalationApi } from '../../../src/contract/assist/escalation.ts';
import { assistApi } from '../../../src/contract/assist.ts';
import { BREAKDOWN, requestHelp, setStatus } from '../../support/assist.ts';
import { forbiddenTo, SIGNED_IN, STAFF, TRAVELLERS } from './cast.ts';

const PARTIES = ['owner', 'assigned'];
export const extras = ['unassigned', 'otherRole'];

const IN_REGION = ['assigned', 'unassigned'];

const open =
  (body) =>
  async ({ owner }) => ({ params: await requestHelp(owner), body });
const accepted =
  (body) =>
  async ({ owner, assigned }) => ({
    params: await setStatus(assigned, await requestHelp(owner), 'accepted'),
    body,
  });
const inMedicalChat = async ({ owner, assigned }) => ({ params: await assigned.accept(await owner.ask('medical')) });
const escalated =
  (body) =>
  async ({ owner, otherRole: doctor }) => {
    const params = await doctor.accept(await owner.ask('medical'));
    await doctor.api(escalationApi.escalate, { params });
    return { params, body };
  };
const followedUp = (body) => async (cast) => {
  const input = await escalated(body)(cast);
  await cast.assigned.api(escalationApi.followUp, { params: input.params });
  return input;
};

const operators = [
  {
    endpoint: assistApi.request,
    allowed: TRAVELLERS,
    arrange: () => ({ params: { id: randomUUID() }, body: BREAKDOWN }),
  },
  { endpoint: assistApi.list, allowed: SIGNED_IN },
  { endpoint: assistApi.queue, allowed: STAFF },
  { endpoint: assistApi.colleagues, allowed: STAFF },
  { endpoint: assistApi.get, allowed: ['owner'], arrange: open() },
  { endpoint: assistApi.get, allowed: PARTIES, arrange: accepted() },
  {
    endpoint: assistApi.setStatus,
    allowed: ['owner'],
    refusals: forbiddenTo(IN_REGION),
    arrange: open({ status: 'cancelled' }),
  },
  {
    endpoint: assistApi.setStatus,
    allowed: IN_REGION,
    refusals: { owner: 403 },
    arrange: open({ status: 'accepted' }),
  },
  {
    endpoint: assistApi.setStatus,
    allowed: ['assigned'],
    refusals: { owner: 403, unassigned: 409 },
    arrange: accepted({ status: 'en_route' }),
  },
  { endpoint: assistApi.chat, allowed: PARTIES, arrange: accepted() },
  {
    endpoint: assistApi.handOver,
    allowed: ['assigned'],
    arrange: (cast) => accepted({ operatorId: cast.unassigned.id })(cast),
  },
  { endpoint: assistApi.handBack, allowed: ['assigned'], arrange: accepted() },
  {
    endpoint: assistApi.correct,
    refusals: { assigned: 403 },
    allowed: ['owner'],
    arrange: accepted({ note: 'By the bridge' }),
  },
  {
    endpoint: assistApi.reportArrival,
    refusals: { assigned: 403 },
    allowed: ['owner'],
    async arrange(cast) {
      const input = await accepted({ hasArrived: true })(cast);
      await setStatus(cast.assigned, input.params, 'en_route');
      return input;
    },
  },
  { endpoint: escalationApi.list, allowed: STAFF },
  { endpoint: escalationApi.followUp, allowed: IN_REGION, arrange: escalated() },
  { endpoint: escalationApi.takeOver, allowed: IN_REGION, arrange: followedUp() },
  { endpoint: escalationApi.chat, allowed: ['assigned'], arrange: followedUp() },
  { endpoint: escalationApi.advice, allowed: SIGNED_IN },
  { endpoint: escalationApi.dismiss, refusals: { otherRole: 403 }, allowed: ['owner'], arrange: followedUp() },
  {
    endpoint: escalationApi.givePhone,
    refusals: { otherRole: 403 },
    allowed: ['owner'],
    arrange: followedUp({ phone: BREAKDOWN.phone }),
  },
];

export const rows = [
  ...operators.map((row) => ({ ...row, staffRole: 'operator' })),
  { endpoint: escalationApi.escalate, allowed: ['assigned'], staffRole: 'medical_expert', arrange: inMedicalChat },
  { endpoint: escalationApi.get, allowed: PARTIES, staffRole: 'medical_expert', arrange: inMedicalChat },
];
