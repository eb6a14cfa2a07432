import { randomUUID } from 'node:crypto';
import { assistApi } from '../../src/contract/assist.ts';
import { chatApi } from '../../src/contract/chat.ts';
import { PORTO } from './world.ts';

export const BREAKDOWN = {
  type: 'breakdown',
  note: 'It will not start',
  phone: '+351912345678',
  ...PORTO,
  accuracyM: 20,
};

export const requestHelp = (traveller, details = {}, id = randomUUID()) =>
  traveller.api(assistApi.request, { params: { id }, body: { ...BREAKDOWN, ...details } });
export const setStatus = (person, { id }, status, details = {}) =>
  person.api(assistApi.setStatus, { params: { id }, body: { status, ...details } });
export const readRequest = (person, { id }) => person.api(assistApi.get, { params: { id } });
export const chatOf = (person, params) => person.api(assistApi.chat, { params });
export const chatsOf = async (person) => (await person.api(chatApi.list)).items;

export async function acceptedRequest(world) {
  const [traveller, operator] = [await world.person(), await world.person('operator')];
  return { traveller, operator, request: await setStatus(operator, await requestHelp(traveller), 'accepted') };
}
